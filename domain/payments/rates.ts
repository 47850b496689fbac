import Big from 'big.js';
import { currencies } from 'countries-list/currencies';
import { Refusal } from '../core/refusal';
import { DAY, type Instant } from '../time/clock';

export interface RateTable {
  publishedAt: Instant;
  rates: { currency: string; rate: string }[];
}

export const RATES_LIFE = DAY;

export const CURRENCIES = new Map(Object.entries(currencies));

export const rateIn = ({ rates }: RateTable, code: string): string | undefined =>
  code === 'GBP' ? '1' : rates.find(({ currency }) => currency === code)?.rate;

/** What sterling buys, to the nearest of the currency's smallest units. */
export function convert(table: RateTable, amountPence: number, code: string, now: Instant) {
  const fxRate = rateIn(table, code);
  const currency = CURRENCIES.get(code);
  if (!fxRate || !currency || now - table.publishedAt >= RATES_LIFE) {
    throw new Refusal(
      'not_set_up',
      `We don't have an up-to-date rate for ${code}. Try again later.`,
    );
  }
  const received = Big(amountPence)
    .div(100)
    .times(fxRate)
    .round(currency.decimals, Big.roundHalfUp);
  if (received.eq(0)) throw new Refusal('invalid_input', `That's too little to send in ${code}.`);
  return { fxRate, amountReceived: received.toFixed(currency.decimals) };
}
