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

/** Whether the bank has checked this user's details, or is checking them, and so needn't ask again. */
export const isEstablished = (user: UserRecord, latest: Application[]): boolean =>
  user.businessId !== null && (user.hasPassword || latest.some(isNotDeclined));
