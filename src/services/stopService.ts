import type { PaymentStop } from '../../domain/accounts/stop';
import type { Answer } from '../../domain/contract';
import type { Proof } from '../../domain/signIn/calls';
import type { Runtime } from './runtime';

/** Shows the change at once, and keeps it if the connection drops before Home is read again. */
const showOnHome = ({ queries }: Runtime, paymentStop: PaymentStop | null) =>
  queries.setQueryData<Answer<'getHome'>>(
    ['getHome', {}],
    home => home && { ...home, paymentStop },
  );

export async function stopPayments(runtime: Runtime): Promise<PaymentStop> {
  const { paymentStop } = await runtime.call('stopPayments', {});
  showOnHome(runtime, paymentStop);
  return paymentStop;
}

export async function liftStop(runtime: Runtime, proof: Proof): Promise<void> {
  await runtime.call('liftStop', { proof });
  showOnHome(runtime, null);
}

/** The phone may be borrowed, so the password's sign-in is not left on it. */
export async function reportLostPhone({ call, backend }: Runtime): Promise<void> {
  await call('reportLostPhone', {});
  await backend.signOut();
}
