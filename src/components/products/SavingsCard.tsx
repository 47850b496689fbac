import { formatSortCode } from '../../../domain/accounts/model';
import type { Savings } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { Detail, FigureCard } from '../ui';
import { SavingsRates } from './SavingsRates';

export const SavingsCard = ({ savings: { account, bankRateBps } }: { savings: Savings }) => (
  <FigureCard
    label={`Savings · ${formatSortCode(account.sortCode)} · ${account.accountNumber}`}
    figure={formatPence(account.balancePence)}
  >
    <Detail label="Available" value={formatPence(account.availablePence)} />
    <SavingsRates savingsRateBps={account.interestRateBps ?? 0} bankRateBps={bankRateBps} />
  </FigureCard>
);
