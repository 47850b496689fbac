import isMatch from 'lodash-es/isMatch';
import { requireActive } from '../../../domain/accounts/status';
import { chequeRefusal } from '../../../domain/cheques/limits';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import { formatPrice } from '../../../domain/money/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Customer } from '../access/gate';
import { usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { amountAndCharge, bookOf } from '../ledger/book';
import { post } from '../ledger/post';
import { businesses } from '../people/records';
import { priceVersions } from '../prices/records';
import { requireUnusedPhotos } from './duplicates';
import {
  type ChequeRecord,
  chequeUnderKey,
  creditFor,
  payerFields,
  readClearingDay,
} from './records';

const chargeChanged = (chargePence: number) =>
  new Refusal(
    'conflict',
    `The charge is now ${formatPrice(chargePence)}, so we haven't taken this cheque yet. Deposit it again if you're happy with that.`,
    { chargePence },
  );

export async function depositCheque(bank: Bank, { user }: Customer, input: Input<'depositCheque'>) {
  const { idempotencyKey, shownChargePence, payerName, ...given } = input;
  const details = { ...given, ...payerFields(payerName) };
  const { accountId, amountPence } = details;
  if (accountId !== user.accountIds.current) throw notFound('current account');
  if (details.frontKey === details.backKey) {
    throw new Refusal('invalid_input', 'We need one photo of the front and another of the back.');
  }
  const ref = chequeUnderKey(bank, user.id, idempotencyKey);
  const clearsOn = await readClearingDay(bank);

  return transact(bank, async tx => {
    const now = bank.clock.now();
    const usageRef = usageOn(bank, accountId, ukDate(now));
    const { earlier, book, business, usage, versions } = await readAll(tx, {
      key: refuseVoidKey(bank, user.id, idempotencyKey),
      earlier: ref,
      book: bookOf(bank, accountId, amountAndCharge('cheque', ref.id)),
      business: user.businessId ? businesses(bank).doc(user.businessId) : null,
      usage: usageRef,
      versions: priceVersions(bank),
    });
    if (earlier && isMatch(earlier, details)) return earlier;
    if (earlier) throw new Refusal('conflict', 'That deposit was for a different cheque.');
    if (!business) throw notFound('business');

    requireActive(book.account);
    const prices = accountPricesOn(book.account, versions, ukDate(now));
    const depositedTodayPence = usage?.chequesPence ?? 0;
    const refusal = chequeRefusal(amountPence, prices, depositedTodayPence);
    if (refusal) throw refusal;
    if (prices.chequeChargePence !== shownChargePence)
      throw chargeChanged(prices.chequeChargePence);
    await requireUnusedPhotos(bank, [details.frontKey, details.backKey]);

    const cheque: ChequeRecord = {
      ...details,
      id: ref.id,
      ownerUserId: user.id,
      businessName: business.name,
      chargePence: prices.chequeChargePence,
      status: 'uploaded',
      rejectReason: null,
      createdAt: now,
      clearsOn,
    };
    tx.create(ref, cheque);
    tx.set(usageRef, { chequesPence: depositedTodayPence + amountPence }, { merge: true });
    post(tx, book, creditFor(cheque, 'pending'));
    markChanged(tx, bank, user.id, 'cheques');
    return cheque;
  });
}
