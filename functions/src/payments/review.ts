import { randomUUID } from 'node:crypto';
import { requireMayLeave } from '../../../domain/accounts/moneyOut';
import { isStayingOpen } from '../../../domain/accounts/status';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import type { Payment } from '../../../domain/payments/model';
import { convert, costOf } from '../../../domain/payments/rates';
import type { Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import { requireTwoFactors } from '../access/logins';
import { accounts, requireOwnAccount, usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { connected } from '../core/providers';
import { businesses, type UserRecord } from '../people/records';
import { priceVersions } from '../prices/records';
import { blockedPayeesOf } from './blockedPayees';
import { requireMayPay } from './mayPay';
import { lastPaymentTo, payeesOf, payments, readRates, reviewExpiry } from './records';
import { speltFor } from './spelling';
import { newPayment } from './submit';

type Instruction = Omit<Input<'quoteInternational'>, 'purpose'> & Pick<Payment, 'kind' | 'purpose'>;

/** The pounds, rate and foreign amount, from whichever amount the customer gave. */
async function amountsOf(bank: Bank, instruction: Instruction, currency: string, now: Instant) {
  const { kind, amountPence, amountReceived } = instruction;
  if (amountReceived && !amountPence) {
    return {
      ...costOf(await readRates(bank), amountReceived, currency, now),
      isReceivedFixed: true,
    };
  }
  if (!amountPence || amountReceived) {
    throw new Refusal('invalid_input', 'Enter either what you send or what they receive.');
  }
  return kind === 'international'
    ? convert(await readRates(bank), amountPence, currency, now)
    : { amountPence, fxRate: null, amountReceived: null };
}

/** Fixes a payment's payee, amount, rate and fee. It holds no money and uses no allowance. */
export async function review(
  bank: Bank,
  user: UserRecord,
  instruction: Instruction,
): Promise<Payment> {
  const { accountId, payeeId, kind } = instruction;
  requireOwnAccount(user, accountId);
  requireTwoFactors(user);
  const now = bank.clock.now();
  const { account, current, business, payee, blocked, usage, versions } = await readAll(bank.db, {
    account: accounts(bank).doc(accountId),
    current: user.accountIds.current ? accounts(bank).doc(user.accountIds.current) : null,
    business: user.businessId ? businesses(bank).doc(user.businessId) : null,
    payee: payeesOf(bank, user.id).doc(payeeId),
    blocked: blockedPayeesOf(bank, user.id),
    usage: usageOn(bank, accountId, ukDate(now)),
    versions: priceVersions(bank),
  });
  if (!account || !business) throw notFound('account');
  if (!payee)
    throw new Refusal('not_found', "They aren't among your payees. Add them again to pay them.");
  if (payee.kind !== kind) throw notFound('payee');
  if (account.kind === 'savings' && current && isStayingOpen(current)) {
    throw new Refusal('against_rules', 'Payments are made from your current account.');
  }
  requireMayPay({ user, account, blocked }, payee, now);
  if (!payee.coppiceAccountId) connected(bank, 'network');

  const prices = accountPricesOn(account, versions, ukDate(now));
  const name = payee.coppiceAccountId ? payee.name : await speltFor(kind, payee.name);
  const parties = { account, business, payee: { ...payee, name } };
  const payment = newPayment(parties, {
    ...instruction,
    ...(await amountsOf(bank, instruction, payee.currency, now)),
    feePence: kind === 'international' ? prices.internationalFeePence : 0,
    id: randomUUID(),
    isFirstToPayee: !(await lastPaymentTo(bank, user.id, payeeId)),
    createdAt: now,
  });
  requireMayLeave(account, {
    ...payment,
    allowance: {
      limitPence: prices.dailyPaymentLimitPence,
      paidTodayPence: usage?.paidPence ?? 0,
    },
  });
  await payments(bank)
    .doc(payment.id)
    .create({ ...payment, ...reviewExpiry(payment) });
  return payment;
}
