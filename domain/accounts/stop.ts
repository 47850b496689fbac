// A stop is the customer's own brake on money leaving. A freeze is the bank's, and is a status.
import * as v from 'valibot';
import { instant } from '../core/fields';
import { Refusal } from '../core/refusal';

export const paymentStopSchema = v.object({
  cause: v.picklist(['customer', 'lostPhone', 'fraudReport']),
  since: instant,
});

export type PaymentStop = v.InferOutput<typeof paymentStopSchema>;

/** Missing on whatever has never been stopped. */
export interface Stoppable {
  paymentStop?: PaymentStop | null;
}

/** After a lost phone or a payment that they didn't make, whoever gives a proof may be a thief. */
export const needsAgentToLift = (stop: Stoppable['paymentStop']): boolean =>
  !!stop && stop.cause !== 'customer';

export const STOP_EFFECT =
  'No money can leave your accounts, apart from our fees. Money can still come in.';

export const howToLift = (stop: PaymentStop): string =>
  needsAgentToLift(stop)
    ? "We'll lift the stop once we've checked with you that your account is safe."
    : 'You can lift the stop from Home, once you have proved that it is you.';

export function requireNotStopped({ paymentStop }: Stoppable): void {
  if (!paymentStop) return;
  throw new Refusal(
    'payments_stopped',
    `Payments are stopped, so nothing has left your account. ${howToLift(paymentStop)}`,
  );
}
