import * as v from 'valibot';

const withSession = v.object({ current: v.object({ reportedAt: v.number() }) });
const withAbandoned = v.object({ abandonedSessionId: v.string() });

/**
 * Format 1 did not record when the bank last answered, so the last report to it stands in. It kept
 * one abandoned session, by its id alone.
 */
export function upgradeSession({ session }: Record<string, unknown>) {
  if (v.is(withSession, session))
    return { session: { current: { ...session.current, answeredAt: session.current.reportedAt } } };
  if (v.is(withAbandoned, session))
    return { session: { current: null, abandoned: [{ sessionId: session.abandonedSessionId }] } };
  return {};
}
