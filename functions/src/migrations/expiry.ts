// Release 1.0.0 stored these documents with no `deleteAt`, so their TTL would pass them by.
import { type PaymentRecord, reviewExpiry } from '../payments/records';
import { type ProofState, saveProofState } from '../signIn/proofState';
import type { Migration } from './migration';

const isUnconfirmed = ({ status }: PaymentRecord) => status === 'awaiting_confirmation';

/** It also clears the expiry of a review that 1.0.0 confirmed while the deploy was under way. */
const expireReviews: Migration<PaymentRecord> = {
  id: 'expireReviews',
  collection: 'payments',
  needsUpgrade: payment => isUnconfirmed(payment) !== Boolean(payment.deleteAt),
  upgrade: (tx, ref, payment) =>
    tx.update(ref, isUnconfirmed(payment) ? reviewExpiry(payment) : { deleteAt: null }),
};

const expireProofStates: Migration<ProofState> = {
  id: 'expireProofStates',
  collection: 'guards',
  needsUpgrade: ({ deleteAt }) => !deleteAt,
  upgrade: (tx, _ref, state, bank) => saveProofState(tx, bank, state),
};

/** Nothing reads these now. Each held an hour's count at most, some under a stranger's number. */
const deleteOldCounts = (collection: string): Migration => ({
  id: `${collection}Deleted`,
  collection,
  needsUpgrade: () => true,
  upgrade: (tx, ref) => tx.delete(ref),
});

export const expiryMigrations: Migration[] = [
  expireReviews,
  expireProofStates,
  ...['codesSent', 'codesAsked'].map(deleteOldCounts),
];
