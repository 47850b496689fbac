import { STATUS_LABELS } from '../../../domain/cases/model';
import { caseCard } from '../../../domain/cases/wording';
import { CHEQUE_STATUS_LABELS, chequeCard, chequeDetails } from '../../../domain/cheques/model';
import { notFound } from '../../../domain/core/refusal';
import { formatSignedPence } from '../../../domain/money/format';
import {
  PAYMENT_STATUS_LABELS,
  paymentCard,
  paymentDetails,
} from '../../../domain/payments/wording';
import type { Subject, SubjectCard } from '../../../domain/support/messages';
import { formatDate, formatMoment, formatPeriod } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { accountIdOf, signedAmount, type Transaction } from '../../../domain/transactions/model';
import { requireOwnAccount } from '../accounts/records';
import { readCheque } from '../cheques/records';
import type { Bank } from '../core/bank';
import { readOne } from '../core/documents';
import { transactionsOf } from '../ledger/records';
import { type PaymentRecord, payments, readPayment } from '../payments/records';
import type { UserRecord } from '../people/records';
import { readCase } from './records';

interface Description extends Pick<SubjectCard, 'title' | 'subtitle'> {
  /** What an agent sees on opening the card. */
  details: Record<string, string>;
}

type Describe = (bank: Bank, owner: UserRecord, id: string) => Promise<Description>;

const standing = (status: string, rejectReason: string | null) => ({
  Status: status,
  ...(rejectReason && { Reason: rejectReason }),
});

const describeCase: Describe = async (bank, owner, id) => {
  const found = await readCase(bank, owner.id, id);
  return {
    ...caseCard(found),
    details: {
      Status: STATUS_LABELS[found.status],
      Received: formatMoment(found.receivedAt),
      'Answer due': formatDate(found.dueOn),
      'What went wrong': found.body,
    },
  };
};

export const transactionCard = (entry: Transaction): SubjectCard => ({
  kind: 'transaction',
  id: entry.id,
  title: entry.counterparty,
  subtitle: `${formatSignedPence(signedAmount(entry))} · ${formatDate(ukDate(entry.postedAt))}`,
});

/** Where a payment went, and which device confirmed it. */
function paymentFacts(payment: PaymentRecord): Record<string, string> {
  const { payee, confirmedOn: device } = payment;
  return {
    Payee: `${payee.name}, added ${formatMoment(payee.addedAt)}`,
    'Name check': payee.nameCheck.replace('_', ' '),
    ...paymentDetails(payment),
    'Confirmed on': device
      ? `${device.deviceName}, signed in ${formatMoment(device.signedInAt)}`
      : 'Not recorded',
    ...(device && { 'Confirmed by': device.proofBy === 'code' ? 'A texted code' : 'Biometrics' }),
  };
}

/** Each must refuse, as not found, an id that is not the owner's. */
const SUBJECTS: Record<Subject['kind'], Describe> = {
  async transaction(bank, owner, id) {
    requireOwnAccount(owner, accountIdOf(id), 'transaction');
    const entry = await readOne(transactionsOf(bank, accountIdOf(id)).doc(id));
    if (!entry) throw notFound('transaction');
    const payment = entry.cause === 'payment' && (await readOne(payments(bank).doc(entry.causeId)));
    return {
      ...transactionCard(entry),
      details: {
        Amount: formatSignedPence(signedAmount(entry)),
        When: formatMoment(entry.postedAt),
        Status: entry.status,
        Category: entry.category,
        ...(entry.period ? { Covers: formatPeriod(entry.period) } : { Reference: entry.reference }),
        ...(payment && paymentFacts(payment)),
      },
    };
  },

  async payment(bank, owner, id) {
    const payment = await readPayment(bank, owner.id, id);
    const status = standing(PAYMENT_STATUS_LABELS[payment.status], payment.rejectReason);
    return { ...paymentCard(payment), details: { ...status, ...paymentFacts(payment) } };
  },

  async cheque(bank, owner, id) {
    const cheque = await readCheque(bank, owner.id, id);
    const status = standing(CHEQUE_STATUS_LABELS[cheque.status], cheque.rejectReason);
    return { ...chequeCard(cheque), details: { ...status, ...chequeDetails(cheque) } };
  },

  complaint: describeCase,
  dispute: describeCase,
};

export const describeSubject = (bank: Bank, owner: UserRecord, { kind, id }: Subject) =>
  SUBJECTS[kind](bank, owner, id);

export async function cardFor(
  bank: Bank,
  owner: UserRecord,
  subject: Subject,
): Promise<SubjectCard> {
  const { title, subtitle } = await describeSubject(bank, owner, subject);
  return { ...subject, title, subtitle };
}
