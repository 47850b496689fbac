import type { Application, Checks } from '../../../domain/applications/model';
import type { Bank } from '../core/bank';
import { collectionAt, type Gathered } from '../core/documents';
import type { UserRecord } from '../people/records';

export interface ApplicationRecord extends Application {
  userId: string;
  businessId: string;
  /** A copy, so that the agents' queue is one query. */
  businessName: string;
  idDocKey: string;
  selfieKey: string;
  checks: Checks;
}

export const applications = (bank: Bank) => collectionAt<ApplicationRecord>(bank, 'applications');

/** For `readAll`: the user's latest application for each product. */
export function latestApplications(bank: Bank, user: UserRecord): Gathered<ApplicationRecord[]> {
  const refs = Object.values(user.applicationIds ?? {}).map(id => applications(bank).doc(id));
  return { refs, build: dataAt => refs.flatMap(ref => dataAt(ref) ?? []) };
}

export const anyApproved = (all: Application[]): boolean =>
  all.some(({ status }) => status === 'approved');
