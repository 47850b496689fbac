import type { Prices } from '../fees/prices';
import { formatPrice } from '../money/format';

export interface CounterService {
  title: string;
  cost: string;
  bring: string;
  outcome: string;
}

/** What staff can do for a customer in a branch. An agent has a call for each. */
export const counterServices = (prices: Prices) =>
  ({
    cash: {
      title: 'Pay in cash',
      cost: 'Free',
      bring: 'The cash, in pounds, and your sort code and account number.',
      outcome:
        'You can spend it as soon as it shows in the app. A second person checks a large sum first.',
    },
    cheque: {
      title: 'Pay in a cheque',
      cost: `${formatPrice(prices.chequeChargePence)} if it clears`,
      bring: 'The cheque, made out to your business, and your sort code and account number.',
      outcome: `The app's ${formatPrice(prices.chequeLimitPence)} limit doesn't apply. It shows as pending until it clears.`,
    },
    identity: {
      title: 'Get back into your account',
      cost: 'Free',
      bring: 'Your passport or photo driving licence.',
      outcome:
        "If you've lost your phone or e-mail address, we check who you are and then change them.",
    },
  }) satisfies Record<string, CounterService>;

export const NOT_AT_A_COUNTER =
  "A counter can't pay out cash, make payments or take foreign money. Make payments in the app.";
