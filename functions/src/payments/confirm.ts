import { requireMayLeave } from '../../../domain/accounts/moneyOut';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { ukDate } from '../../../domain/time/ukTime';
import type { Customer } from '../access/gate';
import { requireTwoFactors } from '../access/logins';
import { requireOwnAccount, usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { inTurn } from '../core/inTurn';
import { amountAndCharge, bookOf } from '../ledger/book';
import { priceVersions } from '../prices/records';
import { transactUnlessPasswordChanged } from '../signIn/passwordChanges';
import { spendProof } from '../signIn/proof';
import { proofStateOf } from '../signIn/proofState';
import { attemptOf } from './attempts';
import { purposeOf, refuseIfExpired } from './authorise';
import { blockedPayeesOf } from './blockedPayees';
import { requireMayPay } from './mayPay';
import { nominate } from './nominated';
import { handOver, payeeBookOf, submitPayment } from './submit';

async function confirm(
  tx: Tx,
  bank: Bank,
  { uid, user, session }: Customer,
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
  if (payment.status !== 'awaiting_confirmation') return { payment, isNew: false };
  if (attempt.isKeyUsed) {
    throw new Refusal('conflict', 'That confirmation came too late, and nothing was paid.');
  }

  refuseIfExpired(payment, now);
  const paidTodayPence = usage?.paidPence ?? 0;
  const limitPence = accountPricesOn(book.account, versions, ukDate(now)).dailyPaymentLimitPence;
  requireMayLeave(book.account, { ...payment, allowance: { limitPence, paidTodayPence } });
  requireMayPay({ user, account: book.account, blocked }, payment.payee, now);
  const payeeBook = await payeeBookOf(tx, bank, payment);
  const offered = { purpose: purposeOf(payment), proof, publicKey: session.publicKey };
  const wrongProof = spendProof(tx, bank, { ...proofState, challenge: payment.challenge }, offered);
  if (wrongProof) return wrongProof;

  attempt.spendKey(tx);
  nominate(tx, book, payment);
  const confirmedOn = {
    sessionId: session.id,
    deviceName: session.deviceName,
    signedInAt: session.createdAt,
    proofBy: proof.by,
  };
  const submitted = submitPayment(
    tx,
    { book, payeeBook, paidTodayPence, now },
    { ...payment, idempotencyKey, confirmedOn },
  );
  return { payment: submitted, isNew: true };
}

export async function confirmPayment(bank: Bank, caller: Customer, input: Input<'confirmPayment'>) {
  requireOwnAccount(caller.user, input.accountId, 'payment');
  requireTwoFactors(caller.user);
  const { payment, isNew } = await inTurn(bank, input.accountId, () =>
    transactUnlessPasswordChanged(bank, caller.user, tx => confirm(tx, bank, caller, input)),
  );
  if (isNew) await handOver(bank, payment);
  return payment;
}
