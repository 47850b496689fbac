import { notFound, Refusal } from '../../../domain/core/refusal';
import { comingFees } from '../../../domain/fees/billing';
import { feesWaived } from '../../../domain/fees/notices';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import { priceVersions } from '../prices/records';
import { saveAndRemind } from './remind';

export const waiveFees = (bank: Bank, accountId: string, count: number) =>
  transact(bank, async tx => {
    const { account, prices } = await readAll(tx, {
      account: accounts(bank).doc(accountId),
      prices: priceVersions(bank),
    });
    if (!account) throw notFound('account');
    if (!account.nextFeeOn) throw new Refusal('against_rules', 'That account has no fees to come.');

    const fees = comingFees(account, prices, count).filter(
      ({ exemption }) => exemption !== 'waived',
    );
    const from = fees[0]?.from;
    const to = fees.at(-1)?.to;
    if (!from || !to) throw new Refusal('conflict', 'Those fees are already waived.');

    const change = { waivedThrough: to };
    raiseNotice(tx, bank, account.ownerUserId, feesWaived({ from, to }, fees.length));
    saveAndRemind(tx, bank, { account, prices, date: today(bank), change });
    return change;
  });
