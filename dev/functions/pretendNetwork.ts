import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { checkAgainst } from '../../domain/payments/nameCheck';
import { MINUTE } from '../../domain/time/clock';
import type { Bank } from '../../functions/src/core/bank';
import { derivedId } from '../../functions/src/core/derivedId';
import { readMany, readOne } from '../../functions/src/core/documents';
import type {
  NamedAccount,
  NetworkEvent,
  OutgoingPayment,
  PaymentNetwork,
} from '../../functions/src/core/paymentNetwork';
import { receiveFromNetwork } from '../../functions/src/payments/events';
import { payments } from '../../functions/src/payments/records';
import { OTHER_BANKS, OWN_ACCOUNTS, UNUSUAL_ACCOUNTS } from '../otherBanks';

/** Long enough for someone at the back-office panel to reject a payment first. */
const COMPLETES_AFTER = MINUTE;

export const NETWORK_HEADERS = { authorization: 'Bearer pretend-network' };

const taken = (db: Firestore) =>
  db.collection('dev/network/taken') as CollectionReference<OutgoingPayment>;

export const sentBack = (db: Firestore, id: string) =>
  db.doc(`dev/network/sentBack/${derivedId(id)}`);

/** Moves no money: it keeps each payment until it is told, or left, to report an outcome. */
export const pretendNetwork = (db: Firestore): PaymentNetwork => ({
  async checkName(asked) {
    const isAsked = ({ sortCode, accountNumber }: NamedAccount) =>
      sortCode === asked.sortCode && accountNumber === asked.accountNumber;
    const { personal, switched, closed } = UNUSUAL_ACCOUNTS;
    if (isAsked(switched)) return { nameCheck: 'switched' };
    if (isAsked(closed)) return { nameCheck: 'no_account' };
    const known = [...Object.values({ ...OTHER_BANKS, ...OWN_ACCOUNTS }), personal].find(isAsked);
    if (!known) return { nameCheck: 'unavailable' };
    const accountType = known === personal ? 'personal' : 'business';
    return checkAgainst({ names: [known.name], accountType }, asked);
  },
  async send(payment) {
    await taken(db).doc(payment.id).set(payment);
  },
  async sendBack(returned) {
    await sentBack(db, returned.id).set(returned);
  },
  readEvent: async ({ headers, rawBody }) =>
    headers.authorization === NETWORK_HEADERS.authorization
      ? (JSON.parse(rawBody.toString()) as NetworkEvent)
      : null,
});

/** Reports an event to the bank, by the same way in as a real network. */
export const report = (bank: Bank, event: NetworkEvent) =>
  receiveFromNetwork(bank, {
    headers: NETWORK_HEADERS,
    rawBody: Buffer.from(JSON.stringify(event)),
  });

export async function completeWaitingPayments(bank: Bank): Promise<void> {
  for (const { id } of await readMany(taken(bank.db))) {
    const payment = await readOne(payments(bank).doc(id));
    if (bank.clock.now() - (payment?.confirmedAt ?? 0) < COMPLETES_AFTER) continue;
    if (payment?.status === 'submitted') await report(bank, { type: 'completed', paymentId: id });
    await taken(bank.db).doc(id).delete();
  }
}
