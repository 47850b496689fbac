import type { signInCalls } from '../../../domain/signIn/calls';
import { UNUSED_SESSION_LIFE } from '../../../domain/signIn/policy';
import type { Handlers } from '../access/handler';
import { allSessions, endSession, ownerOfSession } from '../access/sessions';
import { type Job, sweep } from '../core/job';

export const signOutHandlers = {
  signOut: (bank, { uid, session }) => endSession(bank, uid, session.id, 'signedOut'),

  // The answer is the same whether or not anything ended. A session from release 1.0.0 has no key.
  async endAbandonedSession(bank, _anyone, { sessionId, signOutKey }) {
    const [found] = (await allSessions(bank).where('id', '==', sessionId).limit(1).get()).docs;
    if (!found || found.data().signOutKey !== signOutKey) return {};
    return endSession(bank, ownerOfSession(found.ref), sessionId, 'signedOut');
  },
} satisfies Partial<Handlers<typeof signInCalls>>;

export const sessionJobs = {
  /** The gate already refuses these. Deleting them ends what the rules allow them too. */
  endUnusedSessions: {
    schedule: 'hourly',
    run: bank =>
      sweep(bank, {
        name: 'endUnusedSessions',
        query: allSessions(bank).where(
          'lastActiveAt',
          '<=',
          bank.securityClock.now() - UNUSED_SESSION_LIFE,
        ),
        by: 'lastActiveAt',
        work: ({ id, ref }) => endSession(bank, ownerOfSession(ref), id, 'unused'),
      }),
  },
} satisfies Record<string, Job>;
