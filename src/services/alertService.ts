import noop from 'lodash-es/noop';
import { type Area, changedAreas } from '../../domain/core/changes';
import type { Link } from '../../domain/notices/link';
import { isWanted } from '../../domain/notices/model';
import type { Instant } from '../../domain/time/clock';
import { selectIsUnlocked } from '../store/sessionSlice';
import type { LocalNotification, Unsubscribe } from '../types/device';
import { lockIfIdle } from './idleService';
import { notificationOf } from './reminderService';
import type { Runtime } from './runtime';

function linkTo(areas: Area[]): Link | null {
  if (areas.includes('notices')) return { to: 'notices' };
  return areas.includes('support') ? { to: 'messages' } : null;
}

/** The notification shown while locked. Its id is fixed, so a new one replaces the last. */
const withNoDetails = (areas: Area[]): LocalNotification => ({
  id: 'whileLocked',
  title: 'Coppice',
  body: "There's something new. Unlock the app to see it.",
  link: linkTo(areas),
});

async function showNotices(
  { call, device, store }: Runtime,
  openedAt: Instant,
  shown: Set<string>,
) {
  const { items } = await call('listNotices', {});
  const state = store.getState();
  if (!selectIsUnlocked(state)) return;
  const since = openedAt + state.clock.offsetMs;
  const hasShown = (id: string) =>
    shown.has(id) || (state.notice.remindsAt[id] ?? Infinity) <= Date.now();
  const fresh = items.filter(
    ({ id, unread, raisedAt }) => unread && raisedAt >= since && !hasShown(id),
  );

  for (const { id } of fresh) shown.add(id);
  for (const notice of fresh.reverse()) {
    if (isWanted(notice, state.preferences))
      await device.notifications.show(notificationOf(notice));
  }
}

/** Turns the bank's changes into notifications, for as long as one customer is signed in. */
export function alertOnChanges(runtime: Runtime): Unsubscribe {
  const { device, store } = runtime;
  const shown = new Set<string>();
  // Notices from before the app was opened or unlocked raise no notification. Home's bell counts
  // them. This is the phone's time, because the bank's may not be known yet.
  let openedAt = Date.now();
  let latest = store.getState().session.current;

  return store.subscribe(() => {
    const before = latest;
    const after = (latest = store.getState().session.current);
    if (!before || !after) return;
    if (before.locked && !after.locked) openedAt = Date.now();

    const areas = changedAreas(before.changes, after.changes).filter(
      area => area !== 'threadStatus',
    );
    if (areas.length === 0) return;
    if (!lockIfIdle(runtime)) device.notifications.show(withNoDetails(areas)).catch(noop);
    else if (areas.includes('notices')) showNotices(runtime, openedAt, shown).catch(noop);
  });
}
