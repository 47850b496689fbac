// What an account has cost between two dates.
import * as v from 'valibot';
import { statusAtStartOf } from '../accounts/status';
import { count, isoDate, signedPence } from '../core/fields';
import { countOf } from '../text/words';
import type { IsoDate } from '../time/calendar';
import type { Transaction } from '../transactions/model';
import { type FeeAccount, isAfterClosing } from './billing';
import { type FeePeriod, feePeriods } from './periods';
import { pricesOn, type PriceVersion } from './prices';

interface ChargeKind extends Pick<Transaction, 'direction' | 'leg'> {
  causes: Transaction['cause'][];
  one: string;
  many?: string;
}

const charge = (cause: Transaction['cause'], one: string, many?: string): ChargeKind => ({
  causes: [cause],
  leg: 'charge',
  direction: 'out',
  one,
  many,
});

const CHARGES = {
  monthlyFee: charge('monthlyFee', 'monthly fee'),
  sentAbroad: charge('payment', 'payment abroad', 'payments abroad'),
  fromAbroad: charge('external', 'payment from abroad', 'payments from abroad'),
  cheque: charge('cheque', 'cheque'),
};

type KindName = keyof typeof CHARGES | 'refund' | 'writeOff';

/** Which ledger entries each line of the totals adds up. */
export const CHARGE_KINDS: Record<KindName, ChargeKind> = {
  ...CHARGES,
  refund: {
    causes: Object.values(CHARGES).flatMap(({ causes }) => causes),
    leg: 'reversal',
    direction: 'in',
    one: 'refund',
  },
  writeOff: { causes: ['writeOff'], leg: 'amount', direction: 'in', one: 'write-off' },
};

export const KIND_NAMES = Object.keys(CHARGE_KINDS) as KindName[];

const unchargedMonthSchema = v.object({
  from: isoDate,
  to: isoDate,
  cause: v.picklist(['waived', 'frozen', 'closing']),
  /** What the agent told the customer about a waiver. */
  explanation: v.nullable(v.string()),
});

export const feesPaidSchema = v.object({
  /** The dates asked for, cut to those on which the account has existed. */
  from: isoDate,
  to: isoDate,
  totalPence: signedPence,
  /** Money given back is negative. A kind with nothing in it is left out. */
  lines: v.array(v.object({ kind: v.picklist(KIND_NAMES), count, amountPence: signedPence })),
  /** Newest first. */
  uncharged: v.array(unchargedMonthSchema),
});

export type FeesPaid = v.InferOutput<typeof feesPaidSchema>;
export type UnchargedMonth = v.InferOutput<typeof unchargedMonthSchema>;

/** "8 monthly fees" */
export const lineLabel = (line: FeesPaid['lines'][number]): string =>
  countOf(line.count, CHARGE_KINDS[line.kind].one, CHARGE_KINDS[line.kind].many);

const CAUSES: Record<UnchargedMonth['cause'], string> = {
  waived: 'We waived this fee',
  frozen: 'No fee, as the account was frozen',
  closing: 'No fee, as the account was closing',
};

export const whyUncharged = ({ cause, explanation }: UnchargedMonth): string =>
  explanation ? `${CAUSES[cause]}: ${explanation}` : CAUSES[cause];

export interface ExplainedWaivers {
  /** Only waivers that came with an explanation for the customer. */
  explainedWaivers?: (FeePeriod & { explanation: string })[];
}

function causeOf(account: FeeAccount, dueOn: IsoDate) {
  const { statusChanges, waivedThrough } = account;
  const status = statusAtStartOf(statusChanges, dueOn);
  if (status === 'closed') return null;
  if (status === 'frozen') return 'frozen';
  if (isAfterClosing(account, dueOn)) return 'closing';
  return waivedThrough && dueOn <= waivedThrough ? 'waived' : null;
}

/**
 * The months due in `dates` that may have gone uncharged, newest first. An account records only where
 * its last waiver ended, so the caller must drop the waived ones that the ledger shows were charged.
 */
export function possiblyUncharged(
  account: FeeAccount & ExplainedWaivers,
  prices: PriceVersion[],
  dates: FeePeriod,
): UnchargedMonth[] {
  return feePeriods(account, dates.to, dates.from)
    .reverse()
    .flatMap(({ from, to }) => {
      const cause = causeOf(account, to);
      if (!cause || pricesOn(prices, from).monthlyFeePence === 0) return [];
      const waiver = account.explainedWaivers?.find(each => each.from <= to && to <= each.to);
      return { from, to, cause, explanation: (cause === 'waived' && waiver?.explanation) || null };
    });
}
