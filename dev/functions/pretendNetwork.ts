import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { MINUTE } from '../../domain/time/clock';
import type { Bank } from '../../functions/src/core/bank';
import { derivedId } from '../../functions/src/core/derivedId';
import { readMany, readOne } from '../../functions/src/core/documents';
import type {
  NetworkEvent,
  NetworkRequest,
  Outcome,
  OutgoingPayment,
  PaymentNetwork,
} from '../../functions/src/core/paymentNetwork';
import { receiveFromNetwork } from '../../functions/src/payments/events';
import { payments } from '../../functions/src/payments/records';
import { checkAtOtherBank } from '../otherBanks';
import { readSigned, signed } from './signedEvents';

/** Long enough for someone at the back-office panel to reject a payment first. */
const COMPLETES_AFTER = MINUTE;

const taken = (db: Firestore) =>
  db.collection('dev/network/taken') as CollectionReference<OutgoingPayment>;

const unacknowledged = (db: Firestore) =>
  db.collection('dev/network/events') as CollectionReference<{ json: string }>;

export const concluded = (db: Firestore, id: string) =>
  db.doc(`dev/network/concluded/${id}`) as DocumentReference<{
    payment: OutgoingPayment;
    outcome: Outcome;
  }>;

export const sentBack = (db: Firestore, id: string) =>
  db.doc(`dev/network/sentBack/${derivedId(id)}`);

/** Moves no money: it keeps each payment until it is told, or left, to report an outcome. */
export const pretendNetwork = (db: Firestore): PaymentNetwork => ({
  checkName: async asked => checkAtOtherBank(asked),
  async send(payment) {
    await taken(db).doc(payment.id).set(payment);
  },
  async sendBack(returned) {
    await sentBack(db, returned.id).set(returned);
  },
  readEvent: async request => readSigned(request),
});

/** Reports an event to the bank once, by the same way in as a real network. */
export const report = (bank: Bank, event: NetworkEvent) => receiveFromNetwork(bank, signed(event));

/** Keeps an event for `deliverEvents`. */
export const queueEvent = (db: Firestore, event: NetworkEvent) =>
  unacknowledged(db).add({ json: JSON.stringify(event) });

/** Sends each queued event, and keeps for next time any that is not acknowledged. */
export async function deliverEvents(
  db: Firestore,
  webhook: (request: NetworkRequest) => Promise<{ status: number }>,
): Promise<void> {
  for (const doc of (await unacknowledged(db).get()).docs) {
    const { status } = await webhook(signed(JSON.parse(doc.data().json) as NetworkEvent));
    if (status < 300) await doc.ref.delete();
  }
}

export const deliverToBank = (bank: Bank) =>
  deliverEvents(bank.db, request => receiveFromNetwork(bank, request));

export const waitingPayments = (db: Firestore) => readMany(taken(db));

/** Ends a payment's wait, and queues its outcome. One that has had an outcome keeps that one. */
export async function conclude(db: Firestore, payment: OutgoingPayment, outcome: Outcome) {
  const ref = concluded(db, payment.id);
  const earlier = await readOne(ref);
  if (!earlier) await ref.set({ payment, outcome });
  await queueEvent(db, earlier?.outcome ?? outcome);
  await taken(db).doc(payment.id).delete();
}

export async function completeWaitingPayments(bank: Bank): Promise<void> {
  for (const waiting of await waitingPayments(bank.db)) {
    const { id } = waiting;
    const payment = await readOne(payments(bank).doc(id));
    if (bank.clock.now() - (payment?.confirmedAt ?? 0) < COMPLETES_AFTER) continue;
    const hasOutcomeFromPanel = payment?.status !== 'submitted';
    if (hasOutcomeFromPanel) await taken(bank.db).doc(id).delete();
    else await conclude(bank.db, waiting, { type: 'completed', paymentId: id });
  }
  await deliverToBank(bank);
}
