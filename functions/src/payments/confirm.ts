import * as logger from 'firebase-functions/logger';
import { requireMayLeave } from '../../../domain/accounts/moneyOut';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { ukDate } from '../../../domain/time/ukTime';
import type { Customer } from '../access/gate';
import { requireTwoFactors } from '../access/logins';
import { requireOwnAccount, usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { inTurn } from '../core/inTurn';
import { connected } from '../core/providers';
import { amountAndCharge, type Book, bookOf } from '../ledger/book';
import { priceVersions } from '../prices/records';
import { transactUnlessPasswordChanged } from '../signIn/passwordChanges';
import { spendProof } from '../signIn/proof';
import { proofStateOf } from '../signIn/proofState';
import { attemptOf } from './attempts';
import { purposeOf, refuseIfExpired } from './authorise';
import { blockedPayeesOf } from './blockedPayees';
import { concludePayment } from './conclude';
import { handToNetwork, nextResend } from './jobs';
import { nominate, requireAllowedPayee } from './nominated';
import { credit, debit } from './postings';
import { type PaymentRecord, payments } from './records';

/**
 * The payee's `Book` if they bank with us. Otherwise it refuses unless a payment network is
 * connected.
 */
async function payeeBookOf(tx: Tx, bank: Bank, { id, payee }: PaymentRecord): Promise<Book | null> {
  if (!payee.coppiceAccountId) {
    connected(bank, 'network');
    return null;
  }
  const { book } = await readAll(tx, {
    book: bookOf(bank, payee.coppiceAccountId, amountAndCharge('external', id)),
  });
  if (book.account.status !== 'closed') return book;
  throw new Refusal('against_rules', "The payee's account is closed, so nothing was paid.");
}

function moveMoney(tx: Tx, book: Book, payeeBook: Book | null, payment: PaymentRecord) {
  if (payeeBook) {
    credit(tx, payeeBook, { ...payment, feePence: 0, payerName: payment.payer.name });
    return concludePayment(tx, book, payment, { type: 'completed', paymentId: payment.id });
  }
  debit(tx, book, payment, 'pending');
  tx.set(payments(book.bank).doc(payment.id), payment);
  markChanged(tx, book.bank, payment.ownerUserId, 'payments');
  return payment;
}

async function confirm(
  tx: Tx,
  bank: Bank,
  { uid, session }: Customer,
  input: Input<'confirmPayment'>,
) {
  const { accountId, paymentId, idempotencyKey, proof } = input;
  const now = bank.clock.now();
  const usageRef = usageOn(bank, accountId, ukDate(now));
  const { attempt, blocked, book, proofState, usage, versions } = await readAll(tx, {
    attempt: attemptOf(bank, uid, input),
    blocked: blockedPayeesOf(bank, uid),
    book: bookOf(bank, accountId, amountAndCharge('payment', paymentId)),
    proofState: proofStateOf(bank, uid),
    usage: usageRef,
    versions: priceVersions(bank),
  });
  const { payment } = attempt;
  if (payment.accountId !== accountId) throw notFound('payment');
  // A repeat is answered before any rule is checked, because the first call used up the code and
  // the allowance.
  if (payment.status !== 'awaiting_confirmation') return { payment, needsSending: false };
  if (attempt.isKeyUsed) {
    throw new Refusal('conflict', 'That confirmation came too late, and nothing was paid.');
  }

  refuseIfExpired(payment, now);
  const paidTodayPence = usage?.paidPence ?? 0;
  const limitPence = accountPricesOn(book.account, versions, ukDate(now)).dailyPaymentLimitPence;
  requireMayLeave(book.account, { ...payment, allowance: { limitPence, paidTodayPence } });
  requireAllowedPayee(book.account, payment.payee);
  blocked.refuse(payment.payee);
  const payeeBook = await payeeBookOf(tx, bank, payment);
  const offered = { purpose: purposeOf(payment), proof, publicKey: session.publicKey };
  const wrongProof = spendProof(tx, bank, { ...proofState, challenge: payment.challenge }, offered);
  if (wrongProof) return wrongProof;

  attempt.spendKey(tx);
  nominate(tx, bank, book.account, payment.payee);
  tx.set(usageRef, { paidPence: paidTodayPence + payment.amountPence }, { merge: true });
  const submitted: PaymentRecord = {
    ...payment,
    status: 'submitted',
    idempotencyKey,
    challenge: null,
    confirmedAt: now,
    deleteAt: null,
    resendAt: nextResend(now, now),
  };
  return { payment: moveMoney(tx, book, payeeBook, submitted), needsSending: !payeeBook };
}

export async function confirmPayment(bank: Bank, caller: Customer, input: Input<'confirmPayment'>) {
  requireOwnAccount(caller.user, input.accountId, 'payment');
  requireTwoFactors(caller.user);
  const { payment, needsSending } = await inTurn(bank, input.accountId, () =>
    transactUnlessPasswordChanged(bank, caller.user, tx => confirm(tx, bank, caller, input)),
  );
  if (needsSending) {
    await handToNetwork(bank, payment).catch(() =>
      logger.warn(`Payment ${payment.id} is left for resendPayments`),
    );
  }
  return payment;
}
