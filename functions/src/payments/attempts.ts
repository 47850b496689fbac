import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import type { Customer } from '../access/gate';
import type { Bank } from '../core/bank';
import { type CombinedRead, readAll, type Tx } from '../core/documents';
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
): CombinedRead<Attempt> {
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
