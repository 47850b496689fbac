import { isStayingOpen } from '../../../domain/accounts/status';
import { hasNoticeRunOut, newClosing, waitOf, withOutcome } from '../../../domain/closing/rules';
import { notFound } from '../../../domain/core/refusal';
import { accountPrices } from '../../../domain/fees/accountPrices';
import { feesOwedBy } from '../../../domain/fees/billing';
import { pricesOn } from '../../../domain/fees/prices';
import { plusDays } from '../../../domain/time/calendar';
import { ukDate } from '../../../domain/time/ukTime';
import { type AccountRecord, accounts, usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { readAll, type Tx } from '../core/documents';
import { amountAndCharge, bookOf } from '../ledger/book';
import { payments } from '../payments/records';
import { businesses, users } from '../people/records';
import { priceVersions } from '../prices/records';
import { interestKeyOf, interestOwed } from '../products/interest';
import { moveKeyOf } from '../products/savings';
import { threads } from '../support/records';
import { closingRequestsOf } from './records';

/**
 * A bank that is restored from a backup makes its latest pay-outs again. They get the same ids as
 * before, so the network doesn't pay them twice. The request is part of the id, as it names the payee.
 */
const nextPayOutId = ({ id, closing, payOutCount = 0 }: AccountRecord) =>
  derivedId('payOut', id, closing?.requestId ?? null, String(payOutCount));

/**
 * Everything that bears on closing an account, whether or not that has begun. The screen, the job and
 * agents' calls all decide from this. It only reads, and its books can post a pay-out as `payOutId`.
 */
export async function readClosing(tx: Tx, bank: Bank, accountId: string) {
  const now = bank.clock.now();
  const date = ukDate(now);
  const yesterday = plusDays(date, -1);
  const { record, versions, usage } = await readAll(tx, {
    record: accounts(bank).doc(accountId),
    versions: priceVersions(bank),
    usage: usageOn(bank, accountId, date),
  });
  if (!record) throw notFound('account');
  const payOutId = nextPayOutId(record);
  const keys = [
    ...amountAndCharge('payment', payOutId),
    moveKeyOf(payOutId),
    interestKeyOf(yesterday),
  ];
  const { ownerUserId, businessId, kind, closing: stored, closingNotice } = record;
  const { book, user, business, request, payOut, thread } = await readAll(tx, {
    book: bookOf(bank, accountId, keys),
    user: users(bank).doc(ownerUserId),
    business: businesses(bank).doc(businessId),
    thread: threads(bank).doc(ownerUserId),
    request: stored?.requestId ? closingRequestsOf(bank, ownerUserId).doc(stored.requestId) : null,
    payOut: stored?.paymentId ? payments(bank).doc(stored.paymentId) : null,
  });
  if (!user || !business) throw notFound('account');
  const currentId = user.accountIds.current !== accountId && user.accountIds.current;
  const { current } = await readAll(tx, {
    current: currentId ? bookOf(bank, currentId, [moveKeyOf(payOutId)]) : null,
  });
  const interest = kind === 'savings' ? await interestOwed(tx, bank, accountId, yesterday) : null;

  const byBank =
    closingNotice && hasNoticeRunOut(book.account, date)
      ? { ...newClosing(closingNotice.closesOn), byBank: true }
      : null;
  const account = { ...book.account, closing: stored ? withOutcome(stored, payOut) : byBank };
  const prices = accountPrices(account, versions, date);
  const feeDuePence = feesOwedBy(account, prices, date);
  const payOutPence = account.balancePence + (interest?.amountPence ?? 0) - feeDuePence;
  const currentBook = current && isStayingOpen(current.account) ? current : null;
  // A rejection clears `requestId`, so that the same account is not tried again.
  const payee = (!currentBook && account.closing?.requestId && request?.payee) || null;
  const allowance = {
    limitPence: pricesOn(prices, date).dailyPaymentLimitPence,
    paidTodayPence: usage?.paidPence ?? 0,
  };
  const destination = currentBook ? { current: currentBook.account } : payee && { payee };
  const hasOpenDispute = !currentBook && !!thread?.openDisputes?.length;
  return {
    now,
    date,
    hasOpenDispute,
    account,
    book,
    currentBook,
    business,
    versions,
    ownNames: [...new Set([business.name, user.fullName])],
    payOutId,
    payee,
    interest,
    feeDuePence,
    skippedFeesPence: feesOwedBy({ ...account, closing: null }, prices, date) - feeDuePence,
    payOutPence,
    allowance,
    waitingFor: waitOf({ account, payOutPence, destination, allowance, hasOpenDispute }),
  };
}

export type ClosingState = Awaited<ReturnType<typeof readClosing>>;
