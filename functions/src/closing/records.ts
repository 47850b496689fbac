import type { Account } from '../../../domain/accounts/model';
import type { Bank } from '../core/bank';
import { collectionAt } from '../core/documents';
import type { PayeeRecord } from '../payments/records';

interface ClosingRequest {
  accountId: string;
  kind: Account['kind'];
  /** As they were when it was confirmed. A later change to the payee can't redirect the balance. */
  payee: PayeeRecord | null;
}

/** By idempotency key. They outlive a change of mind, so that a late repeat can't start it again. */
export const closingRequestsOf = (bank: Bank, userId: string) =>
  collectionAt<ClosingRequest>(bank, `users/${userId}/closingRequests`);
