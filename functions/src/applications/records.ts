import type { Account } from '../../../domain/accounts/model';
import type { Application, Checks } from '../../../domain/applications/model';
import type { Bank } from '../core/bank';
import { allOf, collectionAt, type CombinedRead } from '../core/documents';
import type { UserRecord } from '../people/records';

export interface ApplicationRecord extends Application {
  userId: string;
  businessId: string;
  /** A copy, so that the agents' queue is one query. */
  businessName: string;
  /** Null for a customer whose identity was checked for an earlier product. */
  idDocKey: string | null;
  selfieKey: string | null;
  checks: Checks;
  /** Set if they applied knowing that they would get no fee-free period for this reason. */
  hadAccountBefore?: true;
}

export const applications = (bank: Bank) => collectionAt<ApplicationRecord>(bank, 'applications');

/** For `readAll`: the user's latest application for each product. */
export function latestApplications(
  bank: Bank,
  user: UserRecord,
): CombinedRead<ApplicationRecord[]> {
  return allOf(Object.values(user.applicationIds ?? {}).map(id => applications(bank).doc(id)));
}

export const anyApproved = (all: Application[]): boolean =>
  all.some(({ status }) => status === 'approved');

export const isNotDeclined = ({ status }: Application): boolean => status !== 'declined';

/** Where a user stands, given their latest applications and the accounts in `accountIds`. */
export function positionOf<Each extends Application>(
  latest: Each[],
  held: Pick<Account, 'kind' | 'status'>[],
) {
  const closed = held.filter(({ status }) => status === 'closed');
  const kept = latest.filter(
    ({ status, product }) => status !== 'approved' || !closed.some(({ kind }) => kind === product),
  );
  return {
    /** Without any whose account has since closed, so that they can apply for it again. */
    applications: kept,
    /** Whether the bank relies on their details, or is checking them, and so needn't ask again. */
    isEstablished: held.length > closed.length || kept.some(isNotDeclined),
  };
}
