import type { Answer, Input } from '../../domain/contract';
import { isRefusal } from '../../domain/core/refusal';
import {
  type InstructionOutcome,
  NOT_SENT,
  paymentOutcome,
  paymentSummary,
} from '../../domain/instructions/outcome';
import type { Payment } from '../../domain/payments/model';
import type { Proof } from '../../domain/signIn/calls';
import { selectUserId } from '../store/sessionSlice';
import { proveByBiometrics } from './biometricService';
import type { Runtime } from './runtime';

export interface Confirmation {
  payment: Payment;
  proof: Proof;
}

/** Null means that the phone didn't sign, so a texted code is needed. */
export async function signPayment(runtime: Runtime, payment: Payment): Promise<Proof | null> {
  const { challenge } = await runtime.call('requestPaymentChallenge', { paymentId: payment.id });
  return proveByBiometrics(runtime, challenge, `Pay ${paymentSummary(payment)}`);
}

/** Caches the answer as the receipt, unless the customer has signed out while waiting for it. */
async function keepReceipt({ queries, store }: Runtime, answer: Promise<Answer<'getPayment'>>) {
  const userId = selectUserId(store.getState());
  const payment = await answer;
  if (selectUserId(store.getState()) === userId)
    queries.setQueryData(['getPayment', { paymentId: payment.id }], payment);
  return paymentOutcome(payment);
}

export function confirmPayment(
  runtime: Runtime,
  { payment: { id: paymentId, accountId }, proof }: Confirmation,
  idempotencyKey: string,
): Promise<InstructionOutcome> {
  const input = { accountId, paymentId, idempotencyKey, proof };
  return keepReceipt(runtime, runtime.call('confirmPayment', input));
}

/** The bank deletes a payment only if it was never confirmed. Its outcome then has no id. */
export async function settlePayment(
  runtime: Runtime,
  paymentId: string | null,
  idempotencyKey: string,
): Promise<InstructionOutcome> {
  if (!paymentId) return NOT_SENT;
  try {
    return await keepReceipt(runtime, runtime.call('settlePayment', { paymentId, idempotencyKey }));
  } catch (error) {
    if (isRefusal(error, 'not_found')) return NOT_SENT;
    throw error;
  }
}

/** A payee that has already gone, as after a lost answer, counts as removed. */
export async function removePayee({ call }: Runtime, input: Input<'removePayee'>): Promise<void> {
  await call('removePayee', input).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
}
