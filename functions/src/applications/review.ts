import { isDecided, STATUS_NEWS } from '../../../domain/applications/model';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { HOUR } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import type { TextChecks } from '../texts/queue';
import { type ApplicationRecord, applications, latestApplications } from './records';

type Change = Partial<
  Pick<ApplicationRecord, 'status' | 'checks' | 'requests' | 'declineReason' | 'loan'>
>;

const TEXT = "There's news about your application. Open the app to see it.";
const TEXT_LIFE = 72 * HOUR;

const noticeIdOf = ({ id, status, requests }: ApplicationRecord) =>
  `application_${id}_${status}_${requests.length}`;

export const applicationTextChecks: TextChecks = {
  async application(tx, bank, { user, cause, body }) {
    const { latest } = await readAll(tx, { latest: latestApplications(bank, user) });
    return latest.map(noticeIdOf).includes(cause) ? body : null;
  },
};

export function saveChange(tx: Tx, bank: Bank, before: ApplicationRecord, change: Change) {
  const after = { ...before, ...change, updatedAt: bank.clock.now() };
  tx.set(applications(bank).doc(after.id), after);
  markChanged(tx, bank, after.userId, 'applications');
  return after;
}

function announce(tx: Tx, bank: Bank, application: ApplicationRecord): void {
  const { id, userId, status, updatedAt } = application;
  raiseNotice(tx, bank, userId, {
    ...STATUS_NEWS[status],
    id: noticeIdOf(application),
    topic: 'applications',
    link: { to: 'application', id },
    text: status === 'in_review' ? undefined : { body: TEXT, staleAt: updatedAt + TEXT_LIFE },
  });
}

/**
 * Applies an agent's change to an undecided application. `changeOf` gives null for a repeat.
 * Repeating the `decision` that was already made does nothing either.
 */
export const review = (
  bank: Bank,
  { applicationId, decision }: { applicationId: string; decision?: 'approved' | 'declined' },
  changeOf: (application: ApplicationRecord, tx: Tx) => Promise<Change> | Change | null,
) =>
  transact(bank, async tx => {
    const { before } = await readAll(tx, { before: applications(bank).doc(applicationId) });
    if (!before) throw notFound('application');
    if (before.status === decision) return {};
    if (isDecided(before.status)) {
      throw new Refusal('conflict', `That application has already been ${before.status}.`);
    }
    const change = await changeOf(before, tx);
    if (!change) return {};
    const loan = before.loan && { ...before.loan, status: decision ?? before.loan.status };
    const after = saveChange(tx, bank, before, {
      status: decision ?? before.status,
      loan,
      ...change,
    });
    if (after.status !== before.status) announce(tx, bank, after);
    return {};
  });
