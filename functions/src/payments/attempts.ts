import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/contract/refusal';
import type { Bank } from '../core/bank';
import { type Gathered, readAll, type Tx } from '../core/documents';
import type { Customer } from '../core/gate';
import { transact } from '../core/transact';
import { ownPayment, paymentKeysOf, type PaymentRecord, payments } from './records';

interface Attempt {
  payment: PaymentRecord;
  isKeyUsed: boolean;
  spendKey(tx: Tx): void;
}

/** For `readAll`. It refuses a key that belongs to another payment. */
export function attemptOf(
  bank: Bank,
  userId: string,
  { paymentId, idempotencyKey }: Input<'settlePayment'>,
): Gathered<Attempt> {
  const keyRef = paymentKeysOf(bank, userId).doc(idempotencyKey);
  const paymentRef = payments(bank).doc(paymentId);
  return {
    refs: [keyRef, paymentRef],
    build(dataAt) {
      const used = dataAt(keyRef);
      if (used && used.paymentId !== paymentId) {
        throw new Refusal('conflict', 'That confirmation was for a different payment.');
      }
      return {
        payment: ownPayment(dataAt(paymentRef), userId),
        isKeyUsed: used !== undefined,
        spendKey: tx => tx.set(keyRef, { paymentId }),
      };
    },
  };
}

export const settlePayment = (bank: Bank, { uid }: Customer, input: Input<'settlePayment'>) =>
  transact(bank, async tx => {
    const { attempt } = await readAll(tx, { attempt: attemptOf(bank, uid, input) });
    attempt.spendKey(tx);
    return attempt.payment;
  });
