import type { QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';
import { branchSchema, calendarSchema } from '../../domain/branches/model';
import { upgradeCase } from '../../domain/cases/model';
import { definitionOf, isCallName, type Output, type ReadName } from '../../domain/contract';
import { feePeriodAfter } from '../../domain/fees/periods';
import type { CurrentAccount } from '../../domain/home/calls';
import { plusDays } from '../../domain/time/calendar';

function withFeeQuote(old: CurrentAccount): CurrentAccount {
  const { account, nextFee } = old;
  const isPaying = old.comingFees[0]?.to !== feePeriodAfter(account, account.openedAt).to;
  return {
    ...old,
    priceSteps: nextFee
      ? [nextFee]
      : old.comingFees.slice(-1).map(({ to, amountPence }) => ({ dueOn: to, amountPence })),
    leaving: { closeBy: nextFee && plusDays(nextFee.dueOn, -1), isPaying },
    priceHold: null,
  };
}

/**
 * How an answer that was cached in format 1 (release 1.0.0) becomes what its call gives now. When a
 * read's output gains a field, give the field a value here, as in
 * `getHome: old => ({ ...old, pots: [] })`. A paged read is upgraded a page at a time.
 * `old` has the present type for convenience, but lacks whatever has been added since.
 */
const UPGRADES: { [Name in ReadName]?: (old: Output<Name>) => Output<Name> } = {
  getCase: upgradeCase,
  getHome: old => ({
    ...old,
    current: old.current && withFeeQuote(old.current),
    fraudPhone: null,
    paymentStop: null,
    tradingAddress: null,
  }),
  listCases: old => ({ ...old, items: old.items.map(upgradeCase) }),
  listStatements: old => ({
    ...old,
    accounts: old.accounts.map(({ account, months }) => ({
      account: { ...account, openedAt: `${months.at(-1)}-01` },
      months,
      closingBalances: {},
    })),
  }),
};

/** Where the app now asks another call for what it cached in format 1, the answer moves to that key. */
export function upgradeKey(key: QueryKey): QueryKey {
  const [name, input] = key;
  if (name === 'listComplaints') return ['listCases', input];
  return name === 'getComplaint' && v.is(v.object({ complaintId: v.string() }), input)
    ? ['getCase', { caseId: input.complaintId }]
    : key;
}

/** The phone keeps the whole directory, whereas its call sends only the parts that have changed. */
const heldDirectorySchema = v.object({
  version: v.string(),
  branches: v.array(branchSchema),
  calendar: calendarSchema,
});

/** Throws if the result is not what a screen expects of that call. */
export function upgradeAnswer(name: unknown, old: unknown): unknown {
  if (!isCallName(name)) throw new Error('There is no such call any more');
  // `UPGRADES` is checked call by call, but a name in a variable loses that link.
  const upgrade = UPGRADES[name as ReadName] as ((old: unknown) => unknown) | undefined;
  const answer = upgrade ? upgrade(old) : old;
  v.parse(name === 'listBranches' ? heldDirectorySchema : definitionOf(name).output, answer);
  return answer;
}
