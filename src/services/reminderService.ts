import pickBy from 'lodash-es/pickBy';
import { type ComingNotice, morningOf, type NoticeContent } from '../../domain/notices/model';
import { formatDate } from '../../domain/time/format';
import { ukDate } from '../../domain/time/ukTime';
import { noticeStateChanged } from '../store/noticeSlice';
import type { LocalNotification } from '../types/device';
import type { Runtime } from './runtime';

export const notificationOf = ({ id, title, body, link }: NoticeContent): LocalNotification => ({
  id,
  title,
  body,
  link: link ?? { to: 'notices' },
});

/** Has the phone show these on their mornings, in place of any scheduled before. */
export function scheduleReminders(
  { device, store }: Runtime,
  coming: ComingNotice[],
  offsetMs: number,
) {
  const now = Date.now();
  // While the app is closed, nothing can correct one for a waiver or a new price, so each is dated.
  const asAt = `That's how it stood on ${formatDate(ukDate(now + offsetMs))}. Tap for the latest.`;
  const reminders = coming
    .map(notice => ({
      ...notificationOf(notice),
      body: `${notice.body} ${asAt}`,
      at: morningOf(notice.on) - offsetMs,
    }))
    .filter(({ at }) => at > now);
  // Those that have shown are remembered, so that their notices don't show a second time.
  const remindsAt = pickBy(store.getState().notice.remindsAt, at => at <= now);
  for (const { id, at } of reminders) remindsAt[id] = at;
  store.dispatch(noticeStateChanged({ remindsAt }));
  return device.notifications.scheduleOnly(reminders);
}

export async function askToNotify({ device, store }: Runtime): Promise<boolean> {
  const isAllowed = await device.notifications.requestPermission();
  store.dispatch(noticeStateChanged({ hasAskedPermission: true }));
  return isAllowed;
}

/** The phone asks for permission only once. After a refusal, this opens its settings instead. */
export async function turnOnNotifications(runtime: Runtime): Promise<void> {
  if (!(await askToNotify(runtime))) await runtime.device.links.settings();
}
