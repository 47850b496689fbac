import type { NetworkException, Settlement } from '../../../domain/payments/exceptions';
import { fitLine } from '../../../domain/text/clean';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { collectionAt, readAll } from '../core/documents';
import { transact } from '../core/transact';
import type { Credit } from './postings';

const LONGEST_EVENT = 4000;

export interface ExceptionRecord extends NetworkException {
  /** Null while it is in the queue. */
  settlement: Settlement | null;
  rejectReason: string | null;
  /** What could be read of an incoming payment, for an agent who credits it or sends it back. */
  incoming: (Omit<Credit, 'amountPence' | 'feePence'> & { networkId: string }) | null;
}

export const networkExceptions = (bank: Bank) =>
  collectionAt<ExceptionRecord>(bank, 'networkExceptions');

type Facts = Pick<ExceptionRecord, 'problem'> &
  Partial<Omit<ExceptionRecord, 'id' | 'event' | 'raisedAt' | 'settlement'>>;

/** Queues an event for an agent, once for each `identity` however often the network repeats it. */
export function raiseException(bank: Bank, identity: unknown, sent: unknown, facts: Facts) {
  const ref = networkExceptions(bank).doc(derivedId(facts.problem, JSON.stringify(identity)));
  return transact(bank, async tx => {
    const { raised } = await readAll(tx, { raised: ref });
    if (raised) return;
    tx.create(ref, {
      userId: null,
      paymentId: null,
      amountPence: null,
      rejectReason: null,
      incoming: null,
      ...facts,
      id: ref.id,
      event: fitLine(JSON.stringify(sent), LONGEST_EVENT),
      raisedAt: bank.clock.now(),
      settlement: null,
    });
  });
}
