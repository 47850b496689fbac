// An instruction is something that a customer tells the bank to do, and that must happen at most once.
import * as v from 'valibot';
import type { Account } from '../accounts/model';
import type { Case } from '../cases/model';
import { caseTopic } from '../cases/wording';
import type { ChequeDeposit, ChequeStatus } from '../cheques/model';
import { id } from '../core/fields';
import { formatPence } from '../money/format';
import type { Payment } from '../payments/model';
import { ACCOUNT_NAMES } from '../statements/model';
import type { Transaction } from '../transactions/model';

export const instructionOutcomeSchema = v.object({
  /** Only `pending` can change: the bank has the instruction, and may yet reject it. */
  status: v.picklist(['notSent', 'pending', 'done', 'rejected']),
  /** The payment, cheque or case that it concerns, if that has a screen of its own. */
  id: v.nullable(id),
  /** Its amount and name, in a line. Null when the bank has no record of it. */
  summary: v.nullable(v.string()),
  /** Why it was refused or rejected. */
  reason: v.nullable(v.string()),
});

export type InstructionOutcome = v.InferOutput<typeof instructionOutcomeSchema>;
type Status = InstructionOutcome['status'];

export const NOT_SENT: InstructionOutcome = {
  status: 'notSent',
  id: null,
  summary: null,
  reason: null,
};

const PAYMENT_STATUSES: Record<Payment['status'], Status> = {
  awaiting_confirmation: 'notSent',
  submitted: 'pending',
  completed: 'done',
  rejected: 'rejected',
};

export const paymentSummary = ({ amountPence, payee }: Payment): string =>
  `${formatPence(amountPence)} to ${payee.name}`;

export const paymentOutcome = (payment: Payment): InstructionOutcome => ({
  status: PAYMENT_STATUSES[payment.status],
  id: payment.id,
  summary: paymentSummary(payment),
  reason: payment.rejectReason,
});

const CHEQUE_STATUSES: Record<ChequeStatus, Status> = {
  uploaded: 'pending',
  in_review: 'pending',
  cleared: 'done',
  rejected: 'rejected',
};

export const chequeSummary = ({ amountPence }: Pick<ChequeDeposit, 'amountPence'>): string =>
  `Cheque for ${formatPence(amountPence)}`;

export const chequeOutcome = (cheque: ChequeDeposit): InstructionOutcome => ({
  status: CHEQUE_STATUSES[cheque.status],
  id: cheque.id,
  summary: chequeSummary(cheque),
  reason: cheque.rejectReason,
});

/** A move as the savings account sees it. */
type Move = Pick<Transaction, 'direction' | 'amountPence'>;

export const moveSummary = ({ direction, amountPence }: Move): string =>
  `${formatPence(amountPence)} ${direction === 'in' ? 'into' : 'out of'} savings`;

export const moveOutcome = (move: Move): InstructionOutcome => ({
  status: 'done',
  id: null,
  summary: moveSummary(move),
  reason: null,
});

export const caseOutcome = (opened: Case): InstructionOutcome => ({
  status: 'done',
  id: opened.id,
  summary: `${opened.reference} · ${caseTopic(opened)}`,
  reason: null,
});

export const closingOutcome = (asked: {
  accountId: string;
  kind: Account['kind'];
}): InstructionOutcome => ({
  status: 'done',
  id: asked.accountId,
  summary: ACCOUNT_NAMES[asked.kind],
  reason: null,
});
