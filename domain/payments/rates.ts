import Big from 'big.js';
import { currencies } from 'countries-list/currencies';
import { Refusal, wrongField } from '../core/refusal';
import { MAX_PENCE } from '../money/parse';
import { DAY, type Instant } from '../time/clock';

export interface RateTable {
  publishedAt: Instant;
  rates: { currency: string; rate: string }[];
}

export const RATES_LIFE = DAY;

export const CURRENCIES = new Map(Object.entries(currencies));

export const rateIn = ({ rates }: RateTable, code: string): string | undefined =>
  code === 'GBP' ? '1' : rates.find(({ currency }) => currency === code)?.rate;

function liveRate(table: RateTable, code: string, now: Instant) {
  const fxRate = rateIn(table, code);
  const currency = CURRENCIES.get(code);
  if (!fxRate || !currency || now - table.publishedAt >= RATES_LIFE) {
    throw new Refusal(
      'not_set_up',
      `We don't have an up-to-date rate for ${code}. Try again later.`,
    );
  }
  return { fxRate, decimals: currency.decimals };
}

/** What sterling buys, to the nearest of the currency's smallest units. */
export function convert(table: RateTable, amountPence: number, code: string, now: Instant) {
  const { fxRate, decimals } = liveRate(table, code, now);
  const received = Big(amountPence).div(100).times(fxRate).round(decimals, Big.roundHalfUp);
  if (received.eq(0)) throw wrongField('amountPence', `That's too little to send in ${code}.`);
  return { fxRate, amountPence, amountReceived: received.toFixed(decimals) };
}

/** What it costs for the payee to get exactly `amount`, rounded up to a whole penny. */
export function costOf(table: RateTable, amount: string, code: string, now: Instant) {
  const { fxRate, decimals } = liveRate(table, code, now);
  const received = Big(amount);
  // "1.500" is refused even though it is exact, since many invoices write fifteen hundred that way.
  const [, fraction = ''] = amount.split('.');
  if (fraction.length > Math.max(decimals, 2) || !received.round(decimals).eq(received)) {
    throw wrongField(
      'amountReceived',
      decimals === 0
        ? `Enter a whole number of ${code}.`
        : `Use no more than ${decimals} digits after the full stop.`,
    );
  }
  const cost = received.times(100).div(fxRate).round(0, Big.roundUp);
  if (cost.gt(MAX_PENCE)) throw wrongField('amountReceived', 'That amount is too large.');
  return { fxRate, amountPence: cost.toNumber(), amountReceived: received.toFixed(decimals) };
}
