import { Refusal } from '../core/refusal';
import type { Prices } from '../fees/prices';
import { formatPence, formatPrice } from '../money/format';

export const chequeAllowance = (prices: Prices, depositedTodayPence: number): number =>
  Math.max(0, prices.dailyChequeLimitPence - depositedTodayPence);

/** Why the app can't take a cheque of this amount, or null if it can. */
export function chequeRefusal(
  amountPence: number,
  prices: Prices,
  depositedTodayPence: number,
): Refusal | null {
  const { chequeLimitPence, dailyChequeLimitPence, chequeChargePence } = prices;
  const remainingPence = chequeAllowance(prices, depositedTodayPence);
  if (amountPence > chequeLimitPence) {
    return new Refusal(
      'over_limit',
      `That's over the ${formatPrice(chequeLimitPence)} limit for one cheque. You can pay it in at a branch.`,
      { limitPence: chequeLimitPence },
    );
  }
  if (amountPence > remainingPence) {
    return new Refusal(
      'over_limit',
      `That's over the ${formatPrice(dailyChequeLimitPence)} daily limit for cheques, with ${formatPence(remainingPence)} remaining today. Pay it in tomorrow, or at a branch.`,
      { limitPence: dailyChequeLimitPence, remainingPence },
    );
  }
  return belowChargeRefusal(amountPence, chequeChargePence);
}

/** A cheque may not cost more to pay in than it is worth, in the app or at a counter. */
export function belowChargeRefusal(amountPence: number, chequeChargePence: number): Refusal | null {
  if (amountPence >= chequeChargePence) return null;
  return new Refusal(
    'against_rules',
    `That's less than the ${formatPrice(chequeChargePence)} charge for paying it in.`,
  );
}
