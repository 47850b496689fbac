import { formatRate } from '../../../domain/products/rates';
import { Detail } from '../ui';

export const SavingsRates = (rates: { savingsRateBps: number; bankRateBps: number }) => (
  <>
    <Detail label="Our rate" value={`${formatRate(rates.savingsRateBps)} gross, variable`} />
    <Detail label="Bank Rate" value={formatRate(rates.bankRateBps)} />
  </>
);
