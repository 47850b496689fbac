import { onlineManager } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { IDLE_LOCK, KEEP_ALIVE_EVERY } from '../../domain/signIn/policy';
import { SECOND } from '../../domain/time/clock';
import { type Session, sessionChanged } from '../store/sessionSlice';
import type { Runtime } from './runtime';

/** Winding the phone's clock back counts as time passing. */
export const since = (instant: number) => Math.abs(Date.now() - instant);

export const activeNow = () => ({ locked: false, activeAt: Date.now(), reportedAt: Date.now() });

/** Gives the session if it is still open. */
export function lockIfIdle({ store }: Runtime): Session | null {
  const session = store.getState().session.current;
  if (!session || session.locked) return null;
  if (since(session.activeAt) < IDLE_LOCK) return session;
  store.dispatch(sessionChanged({ locked: true }));
  return null;
}

/** Tells the server of the last touch, if it hasn't heard, so that both lock at the same moment. */
export function reportActivity(runtime: Runtime): void {
  const session = lockIfIdle(runtime);
  if (!session || session.reportedAt === session.activeAt || !onlineManager.isOnline()) return;
  runtime.store.dispatch(sessionChanged({ reportedAt: session.activeAt }));
  runtime.call('keepAlive', { idleMs: since(session.activeAt) }).catch(noop);
}

/** For real touching and typing only. Nothing in the background may keep the app unlocked. */
export function noteActivity(runtime: Runtime): void {
  const session = lockIfIdle(runtime);
  if (!session || since(session.activeAt) < SECOND) return;
  runtime.store.dispatch(sessionChanged({ activeAt: Date.now() }));
  if (since(session.reportedAt) >= KEEP_ALIVE_EVERY) reportActivity(runtime);
}
