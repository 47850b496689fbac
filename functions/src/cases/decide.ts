import { FieldValue } from 'firebase-admin/firestore';
import sumBy from 'lodash-es/sumBy';
import { decisionText } from '../../../domain/cases/disputes';
import type { Dispute } from '../../../domain/cases/model';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import {
  accountIdOf,
  isOfPayment,
  type PostingKey,
  type Transaction,
} from '../../../domain/transactions/model';
import type { Agent } from '../access/gate';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { postRefund } from '../fees/refund';
import { bankCreditKey, postBankCredit } from '../ledger/bankCredit';
import { bookOf } from '../ledger/book';
import { transactionsOf } from '../ledger/records';
import { type PaymentRecord, payments } from '../payments/records';
import type { OpenThread } from '../support/thread';
import { answerCase, changeCase, ofKind } from './cases';
import { disputesOver } from './report';

/** The account that paid, unless it has closed and the customer has another that is open. */
async function bookToCredit(tx: Tx, { bank, user }: OpenThread, payerId: string, key: PostingKey) {
  const { payer } = await readAll(tx, { payer: bookOf(bank, payerId, [key]) });
  if (payer.account.status !== 'closed') return payer;
  for (const accountId of Object.values(user.accountIds)) {
    const { book } = await readAll(tx, { book: bookOf(bank, accountId, [key]) });
    if (book.account.status !== 'closed') return book;
  }
  return payer;
}

const stillPending = () =>
  new Refusal('against_rules', 'That is still pending, and may yet come back by itself.');

const nothingLost = () =>
  new Refusal('against_rules', 'That failed or came back, so no money was lost.');

/**
 * What the customer is still out of pocket by. A payment's own record decides, because the network
 * can reverse its outcome and leave the first entry as it was.
 */
async function lossOn(
  tx: Tx,
  { bank, user }: OpenThread,
  entry: Transaction,
  payment?: PaymentRecord,
) {
  if (payment ? payment.status !== 'completed' : entry.status !== 'posted') throw nothingLost();
  if (payment) return payment.amountPence - (payment.reimbursedPence ?? 0);
  const disputes = await disputesOver(tx, bank, user.id, entry.id);
  return entry.amountPence - sumBy(disputes, each => each.decision?.reimbursedPence ?? 0);
}

/** A fee goes back as its refund, so that Fees shows it and it can't also be refunded directly. */
function refundInFull(tx: Tx, bank: Bank, fee: Transaction, amountPence: number) {
  if (fee.status !== 'posted') throw nothingLost();
  if (amountPence === fee.amountPence) return postRefund(tx, bank, fee);
  throw new Refusal(
    'against_rules',
    `A fee is refunded in full or not at all. This one was ${formatPence(fee.amountPence)}.`,
  );
}

/** Posts one entry. Over all the disputes about one payment, it never pays more than was lost. */
async function reimburse(
  tx: Tx,
  open: OpenThread,
  dispute: Dispute,
  amountPence: number,
): Promise<Transaction> {
  const { bank } = open;
  const { id } = dispute.entry;
  const { entry } = await readAll(tx, { entry: transactionsOf(bank, accountIdOf(id)).doc(id) });
  if (!entry) throw notFound('transaction');
  if (entry.status === 'pending') throw stillPending();
  if (entry.leg === 'charge') return refundInFull(tx, bank, entry, amountPence);

  const paymentRef = payments(bank).doc(entry.causeId);
  const { payment } = await readAll(tx, { payment: isOfPayment(entry.cause) ? paymentRef : null });
  const lostPence = await lossOn(tx, open, entry, payment);
  if (amountPence > lostPence) {
    throw new Refusal('over_limit', `That's more than the ${formatPence(lostPence)} still lost.`, {
      lostPence,
    });
  }
  const key = bankCreditKey('reimbursement', dispute.id);
  const book = await bookToCredit(tx, open, entry.accountId, key);
  if (payment) tx.update(paymentRef, { reimbursedPence: FieldValue.increment(amountPence) });
  return postBankCredit(tx, book, { ...key, amountPence, reference: dispute.reference });
}

export const decideDispute = (
  bank: Bank,
  { staff }: Agent,
  { userId, caseId, reimbursePence, reason }: Input<'decideDispute'>,
) =>
  changeCase(bank, userId, caseId, async (tx, open, found): Promise<Dispute> => {
    const dispute = ofKind('dispute', found);
    const credit = reimbursePence > 0 ? await reimburse(tx, open, dispute, reimbursePence) : null;
    const decision = {
      reason,
      reimbursedPence: reimbursePence,
      transactionId: credit?.id ?? null,
      sentOn: today(bank),
    };
    return answerCase(
      tx,
      open,
      { ...dispute, decision },
      { agentName: staff.firstName, body: decisionText(dispute, decision) },
    );
  });
