import { formatSortCode } from '../../../domain/accounts/model';
import type { Savings } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatRate } from '../../../domain/products/rates';
import { formatDate } from '../../../domain/time/format';
import { useProductRates } from '../../hooks/useProducts';
import { Detail, FigureCard } from '../ui';

export function SavingsRates(rates: { savingsRateBps: number; bankRateBps: number }) {
  const cut = useProductRates().data?.comingCut;
  return (
    <>
      <Detail label="Our rate" value={`${formatRate(rates.savingsRateBps)} gross, variable`} />
      {cut && (
        <Detail
          label={`From ${formatDate(cut.effectiveFrom)}`}
          value={formatRate(cut.savingsRateBps)}
        />
      )}
      <Detail label="Bank Rate" value={formatRate(rates.bankRateBps)} />
    </>
  );
}

export const SavingsCard = ({ savings: { account, bankRateBps } }: { savings: Savings }) => (
  <FigureCard
    label={`Savings · ${formatSortCode(account.sortCode)} · ${account.accountNumber}`}
    figure={formatPence(account.balancePence)}
  >
    <Detail label="Available" value={formatPence(account.availablePence)} />
    {account.status !== 'closed' && (
      <SavingsRates savingsRateBps={account.interestRateBps ?? 0} bankRateBps={bankRateBps} />
    )}
  </FigureCard>
);
