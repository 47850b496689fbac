import * as v from 'valibot';
import {
  id,
  instant,
  isoDate,
  multilineText,
  pence,
  positivePence,
  signedPence,
} from '../core/fields';
import { CATEGORIES } from './categories';

/** Money that an agent pays to put something right. It is never a sale. */
const BANK_CREDITS = ['reimbursement', 'goodwill', 'redress', 'writeOff'] as const;

export type BankCredit = (typeof BANK_CREDITS)[number];

/** A `payment` is one that the customer made. An `external` entry was started by someone else. */
const CAUSES = [
  'monthlyFee',
  'payment',
  // These two correct a payment whose outcome the network reversed.
  'latePayment',
  'returnedPayment',
  'external',
  'cheque',
  'cash',
  'ownTransfer',
  'interest',
  ...BANK_CREDITS,
] as const;

/** The sum itself, the bank's charge for it, or the refund of that charge. */
const LEGS = ['amount', 'charge', 'reversal'] as const;

export const categorySchema = v.picklist(CATEGORIES, 'Choose a category');

export const noteSchema = multilineText(200);

const fromAbroadSchema = v.object({
  /** What the payer sent, and how much of it made £1, if the network said. */
  original: v.nullable(v.object({ amount: v.string(), currency: v.string(), rate: v.string() })),
  feePence: pence,
});

export type FromAbroad = v.InferOutput<typeof fromAbroadSchema>;

export const transactionSchema = v.object({
  id,
  accountId: id,
  cause: v.picklist(CAUSES),
  /** Which one: a fee's due date, or the id of a payment, cheque, move, case or credit. */
  causeId: id,
  leg: v.picklist(LEGS),
  direction: v.picklist(['in', 'out']),
  amountPence: positivePence,
  counterparty: v.string(),
  reference: v.string(),
  category: categorySchema,
  userCategory: v.boolean(),
  note: v.nullable(v.string()),
  carbonKg: v.nullable(v.number()),
  status: v.picklist(['pending', 'posted', 'failed']),
  /** Unique within its account, and in ledger order. A pending entry moves when it posts. */
  postedAt: instant,
  balanceAfterPence: v.nullable(signedPence),
  /** The days that a monthly fee or interest covers. */
  period: v.nullable(v.object({ from: isoDate, to: isoDate })),
  fromAbroad: v.optional(fromAbroadSchema),
  /** When a cheque should clear. */
  clearsOn: v.optional(isoDate),
});

export type Transaction = v.InferOutput<typeof transactionSchema>;

/** What an entry is called when we don't know who paid. */
export const UNNAMED = {
  cash: 'Cash deposit',
  cheque: 'Cheque deposit',
  transfer: 'Unnamed payer',
};

export type PostingKey = Pick<Transaction, 'cause' | 'causeId' | 'leg'>;

/** The same cause always gives the same id, which is why a repeat can't post twice. */
export const postingId = (accountId: string, { cause, causeId, leg }: PostingKey): string =>
  [accountId, cause, causeId, leg].join('_');

/** Account ids are UUIDs, so they hold no underscore. */
export const accountIdOf = (transactionId: string): string => transactionId.replace(/_.*/, '');

export const signedAmount = (entry: Pick<Transaction, 'direction' | 'amountPence'>): number =>
  entry.direction === 'in' ? entry.amountPence : -entry.amountPence;

export const isBankCredit = (cause: Transaction['cause']): cause is BankCredit =>
  BANK_CREDITS.some(each => each === cause);

/**
 * The category of a fee, of money from the bank, of a returned payment and of a move between a customer's own accounts
 * can't be changed.
 */
export const hasFixedCategory = ({ leg, cause }: PostingKey): boolean =>
  leg !== 'amount' ||
  cause === 'ownTransfer' ||
  cause === 'interest' ||
  cause === 'returnedPayment' ||
  isBankCredit(cause);

/** Whether an entry's `causeId` is the id of a payment that the customer made. */
export const isOfPayment = (cause: Transaction['cause']): boolean =>
  cause === 'payment' || cause === 'latePayment' || cause === 'returnedPayment';
