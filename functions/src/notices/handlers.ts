import type { noticeCalls } from '../../../domain/notices/calls';
import type { Handlers } from '../access/handler';
import { markChanged } from '../core/changes';
import { readAll, readMany, readOne } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { unreadOf } from '../people/records';
import { noticesOf } from './records';

/** Firestore bills a count of up to this many as one read. */
const MOST_COUNTED = 1000;

export const noticeHandlers: Handlers<typeof noticeCalls> = {
  async listNotices(bank, { user }, { cursor }) {
    const [{ items, next }, counts] = await Promise.all([
      readPage(noticesOf(bank, user.id), { by: 'raisedAt', cursor }),
      readOne(unreadOf(bank, user.id)),
    ]);
    const readThrough = counts?.noticesReadThrough ?? 0;
    return {
      items: items.map(each => ({ ...each, unread: each.unread && each.raisedAt > readThrough })),
      next,
    };
  },

  async markNoticesRead(bank, { user }, { through }) {
    const notices = noticesOf(bank, user.id);
    const [newestSeen] = await readMany(
      notices.where('raisedAt', '<=', through).orderBy('raisedAt', 'desc').limit(1),
    );
    if (!newestSeen) return {};
    const noticesReadThrough = newestSeen.raisedAt;

    return transact(bank, async tx => {
      const countsRef = unreadOf(bank, user.id);
      const { counts } = await readAll(tx, { counts: countsRef });
      const later = await tx.get(
        notices.where('raisedAt', '>', noticesReadThrough).limit(MOST_COUNTED).count(),
      );
      const { count } = later.data();
      const isFurther = noticesReadThrough > (counts?.noticesReadThrough ?? 0);
      if (isFurther && count <= (counts?.notices ?? 0)) {
        tx.set(countsRef, { notices: count, noticesReadThrough }, { merge: true });
        markChanged(tx, bank, user.id, 'notices');
      }
      return {};
    });
  },
};
