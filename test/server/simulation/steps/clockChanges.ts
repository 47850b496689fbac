import { HOUR, SECOND } from '../../../../domain/time/clock';
import { goTo, pricesNow } from '../world';
import { depositCheque } from './cheques';
import { receive } from './network';
import { pay } from './payments';

/** The midnights on either side of each change. */
export const CLOCK_CHANGES = [
  ['2026-03-29T00:00Z', '2026-03-29T23:00Z'],
  ['2026-10-24T23:00Z', '2026-10-26T00:00Z'],
  ['2027-03-28T00:00Z', '2027-03-28T23:00Z'],
  ['2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  ['2028-03-26T00:00Z', '2028-03-26T23:00Z'],
  ['2028-10-28T23:00Z', '2028-10-30T00:00Z'],
].map(midnights => midnights.map(Date.parse));

/** Asks for over half of each daily limit, just before and just after both midnights. */
export async function pressTheLimits(world, customer, [start, end]) {
  await receive(world, customer, 8_000_000);
  const paid = [];
  for (const moment of [start - SECOND, start, end - SECOND, end]) {
    goTo(world, moment);
    const { dailyPaymentLimitPence, dailyChequeLimitPence } = await pricesNow(world);
    paid.push(await pay(world, customer, Math.ceil(dailyPaymentLimitPence * 0.51)));
    for (const share of [0.25, 0.26]) {
      await depositCheque(world, customer, Math.ceil(dailyChequeLimitPence * share));
    }
  }
  const [, first, second, nextDay] = paid;
  if (first && !second && nextDay) world.saw(`limit held for ${(end - start) / HOUR} hours`);
}
