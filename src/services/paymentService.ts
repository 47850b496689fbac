import { onlineManager } from '@tanstack/react-query';
import type { Answer } from '../../domain/contract';
import { isRefusal } from '../../domain/core/refusal';
import { formatPence } from '../../domain/money/format';
import type { Payment } from '../../domain/payments/model';
import type { Proof } from '../../domain/signIn/calls';
import { SECOND } from '../../domain/time/clock';
import type { RootState } from '../store';
import {
  type Attempt,
  attemptForgotten,
  attemptRecorded,
  sendingInterrupted,
} from '../store/paymentSlice';
import { selectUserId } from '../store/sessionSlice';
import type { Unsubscribe } from '../types/device';
import { proveByBiometrics } from './biometricService';
import { drain, sleep } from './drain';
import { NoAnswer } from './noAnswer';
import { refreshAreas } from './queries';
import type { Runtime } from './runtime';

const LONGEST_REST = 30 * SECOND;

export const selectOwnAttempts = (state: RootState): Attempt[] =>
  state.payment.attempts.filter(({ userId }) => userId === selectUserId(state));

function keepReceipt(
  { queries, store }: Runtime,
  { userId, paymentId }: Attempt,
  payment: Answer<'getPayment'>,
) {
  if (selectUserId(store.getState()) !== userId) return;
  queries.setQueryData(['getPayment', { paymentId }], payment);
  refreshAreas(queries, ['account', 'payments']);
}

/** Rejects only when nothing was paid. With no answer it resolves, and `settleAttempts` takes over. */
export async function confirmPayment(
  runtime: Runtime,
  { payment, proof }: { payment: Payment; proof: Proof },
): Promise<void> {
  const { call, device, store } = runtime;
  const userId = selectUserId(store.getState());
  if (!userId || !onlineManager.isOnline()) throw new NoAnswer();

  const ids = { paymentId: payment.id, idempotencyKey: device.newUuid() };
  const attempt: Attempt = { ...ids, userId, stage: 'sending' };
  let hasLeft = false;
  try {
    store.dispatch(attemptRecorded(attempt));
    await runtime.saved();
    hasLeft = true;
    keepReceipt(
      runtime,
      attempt,
      await call('confirmPayment', { ...ids, accountId: payment.accountId, proof }),
    );
  } catch (error) {
    const isInDoubt = hasLeft && !isRefusal(error);
    store.dispatch(
      isInDoubt ? attemptRecorded({ ...attempt, stage: 'checking' }) : attemptForgotten(attempt),
    );
    if (isInDoubt) return;
    throw error;
  }
  store.dispatch(attemptForgotten(attempt));
}

/** False means that the phone didn't sign, so a texted code is needed. */
export async function confirmByBiometrics(runtime: Runtime, payment: Payment): Promise<boolean> {
  const { challenge } = await runtime.call('requestPaymentChallenge', { paymentId: payment.id });
  const prompt = `Pay ${formatPence(payment.amountPence)} to ${payment.payee.name}`;
  const proof = await proveByBiometrics(runtime, challenge, prompt);
  if (proof) await confirmPayment(runtime, { payment, proof });
  return proof !== null;
}

/** Asks the bank about each confirmation that got no answer, until it gives one. */
export function settleAttempts(runtime: Runtime): Unsubscribe {
  const { call, store } = runtime;
  let misses = 0;

  async function settle(attempt: Attempt) {
    const { paymentId, idempotencyKey } = attempt;
    try {
      const payment = await call('settlePayment', { paymentId, idempotencyKey });
      keepReceipt(runtime, attempt, payment);
      const stage = ['submitted', 'completed'].includes(payment.status) ? 'sent' : 'notSent';
      store.dispatch(attemptRecorded({ ...attempt, stage }));
      misses = 0;
    } catch {
      await sleep(Math.min(LONGEST_REST, SECOND * 2 ** misses++));
    }
  }

  store.dispatch(sendingInterrupted());
  return drain(
    store,
    state => selectOwnAttempts(state).find(({ stage }) => stage === 'checking'),
    settle,
  );
}
