import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { comingFees } from '../../../domain/fees/billing';
import { feesWaived } from '../../../domain/fees/notices';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import { priceVersions } from '../prices/records';
import { saveAndRemind } from './remind';

export const waiveFees = (bank: Bank, { accountId, count, explanation }: Input<'waiveFees'>) =>
  transact(bank, async tx => {
    const { account, prices } = await readAll(tx, {
      account: accounts(bank).doc(accountId),
      prices: priceVersions(bank),
    });
    if (!account) throw notFound('account');
    if (!account.nextFeeOn) throw new Refusal('against_rules', 'That account has no fees to come.');

    const fees = comingFees({ ...account, closing: null }, prices, count).filter(
      ({ exemption }) => exemption !== 'waived',
    );
    const from = fees[0]?.from;
    const to = fees.at(-1)?.to;
    if (!from || !to) throw new Refusal('conflict', 'Those fees are already waived.');

    const explainedWaivers = [...(account.explainedWaivers ?? [])];
    if (explanation) explainedWaivers.push({ from, to, explanation });
    const change = { waivedThrough: to, explainedWaivers };
    raiseNotice(tx, bank, account.ownerUserId, feesWaived({ from, to }, fees.length));
    saveAndRemind(tx, bank, { account, prices, date: today(bank), change });
    markChanged(tx, bank, account.ownerUserId, 'charges');
    return change;
  });
