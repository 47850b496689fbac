// The vendors that a bank connects. docs/deploy.md says what each must promise.
import { Refusal } from '../../../domain/core/refusal';
import type { PaymentNetwork } from './paymentNetwork';

export interface SmsSender {
  /** `to` is in E.164 form. A repeated `id` is the same text, and must not be sent again. */
  send(text: { id: string; to: string; body: string }): Promise<void>;
}

export interface Providers {
  sms?: SmsSender;
  network?: PaymentNetwork;
}

const MISSING: Record<keyof Providers, string> = {
  sms: "We can't send texts at the moment, so we can't send your code.",
  network: "We can't reach other banks at the moment. Nothing has been paid.",
};

/** Call it before changing anything, so that a missing provider leaves nothing half done. */
export function connected<Name extends keyof Providers>(
  providers: Providers,
  name: Name,
): NonNullable<Providers[Name]> {
  const provider = providers[name];
  if (!provider) throw new Refusal('not_set_up', MISSING[name]);
  return provider;
}
