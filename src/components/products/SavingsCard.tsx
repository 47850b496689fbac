import { formatSortCode } from '../../../domain/accounts/model';
import type { Savings } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatRate } from '../../../domain/products/rates';
import { Detail, FigureCard } from '../ui';

export const SavingsRates = (rates: { savingsRateBps: number; bankRateBps: number }) => (
  <>
    <Detail label="Our rate" value={`${formatRate(rates.savingsRateBps)} gross, variable`} />
    <Detail label="Bank Rate" value={formatRate(rates.bankRateBps)} />
  </>
);

export const SavingsCard = ({ savings: { account, bankRateBps } }: { savings: Savings }) => (
  <FigureCard
    label={`Savings · ${formatSortCode(account.sortCode)} · ${account.accountNumber}`}
    figure={formatPence(account.balancePence)}
  >
    <Detail label="Available" value={formatPence(account.availablePence)} />
    <SavingsRates savingsRateBps={account.interestRateBps ?? 0} bankRateBps={bankRateBps} />
  </FigureCard>
);
