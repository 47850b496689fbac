// The vendors that a bank connects. docs/providers.md says what each must promise.
import { Refusal } from '../../../domain/core/refusal';
import { SECOND } from '../../../domain/time/clock';
import { withinTime } from '../../../domain/time/withinTime';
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

/** Under half of the app's `CALL_TIMEOUT`, so that the customer hears what happened from the bank. */
export const PROVIDER_DEADLINE = 8 * SECOND;

/** A provider's own error may quote a code or a payment, so it is replaced by one that can be logged. */
async function ask(what: string, request: () => unknown): Promise<unknown> {
  const answer = Promise.allSettled([Promise.resolve().then(request)]);
  const [outcome] = await withinTime(PROVIDER_DEADLINE, answer).catch(() => []);
  if (outcome?.status === 'fulfilled') return outcome.value;
  throw new Error(`The provider's ${what} ${outcome ? 'failed' : 'did not answer in time'}`);
}

/**
 * The only way to a provider. Each of its methods fails at the deadline, though the provider may
 * still act after that. Call this before changing anything, so that a missing provider leaves
 * nothing half done.
 */
export function connected<Name extends keyof Providers>(
  providers: Providers,
  name: Name,
): NonNullable<Providers[Name]> {
  const provider = providers[name];
  if (!provider) throw new Refusal('not_set_up', MISSING[name]);
  return new Proxy({} as typeof provider, {
    get(_target, key) {
      const member: unknown = Reflect.get(provider, key);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) =>
        ask(`${name}.${String(key)}`, () => member.apply(provider, args));
    },
  });
}
