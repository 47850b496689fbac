import { randomUUID } from 'node:crypto';
import type { Bank } from '../../../functions/src/core/bank';
import type { IncomingPayment, Outcome } from '../../../functions/src/core/paymentNetwork';
import { ratesDoc } from '../../../functions/src/payments/records';
import {
  completeWaitingPayments,
  deliverToBank,
  queueEvent,
  report,
  sentBack,
} from '../pretendNetwork';

/** What others do as time passes: the treasury publishes its rates again, and payments arrive. */
export async function playOutsideWorld(bank: Bank): Promise<void> {
  await ratesDoc(bank).update({ publishedAt: bank.clock.now() });
  await completeWaitingPayments(bank);
}

export const networkControls = {
  reportOutcome: (bank: Bank, outcome: Outcome) => report(bank, outcome),

  async sendIncoming(bank: Bank, payment: Omit<IncomingPayment, 'type' | 'id'>) {
    const id = randomUUID();
    await queueEvent(bank.db, { ...payment, type: 'incoming', id });
    await deliverToBank(bank);
    return { wasSentBack: (await sentBack(bank.db, id).get()).exists };
  },
};
