import { priceListDoc } from '../../functions/src/fees/priceList';
import type { AreaSeed } from './areaSeed';

/** The international fees are samples. The rest are the product's launch terms. */
export const LAUNCH_PRICES = {
  monthlyFeePence: 650,
  chequeChargePence: 50,
  internationalFeePence: 800,
  incomingInternationalFeePence: 300,
  dailyPaymentLimitPence: 2_500_000,
  chequeLimitPence: 500_000,
  dailyChequeLimitPence: 1_000_000,
};

const LAUNCH = '2024-01-01';

export const feeSeed: AreaSeed = {
  reference: bank =>
    priceListDoc(bank).set({
      versions: [{ ...LAUNCH_PRICES, effectiveFrom: LAUNCH, announcedOn: LAUNCH }],
    }),
};
