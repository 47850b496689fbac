import type { Link } from '../../../domain/notices/link';
import type { Notifications } from '../../../src/types/device';
import { clearBanner, showBanner } from './banner';
import { condition } from './conditions';

/** Reminders are for a closed app, which a page can't be, so they are only recorded. */
const SCHEDULED = 'preview.scheduled';

const listeners = new Set<(link: Link) => void>();

/** Only one banner shows at a time. */
let shownId: string | undefined;

const isAllowed = async () => condition('notifications') === 'allowed';

export const browserNotifications: Notifications = {
  isAllowed,
  requestPermission: isAllowed,
  async show({ id, title, body, link }) {
    if (!(await isAllowed())) return;
    shownId = id;
    showBanner(title, body, () => link && listeners.forEach(open => open(link)));
  },
  async dismiss(id) {
    if (id === shownId) clearBanner();
  },
  scheduleOnly: async reminders => localStorage.setItem(SCHEDULED, JSON.stringify(reminders)),
  async clear() {
    clearBanner();
    localStorage.removeItem(SCHEDULED);
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
