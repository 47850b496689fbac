import type { noticeCalls } from '../../../domain/notices/calls';
import type { Handlers } from '../access/handler';
import { markChanged } from '../core/changes';
import { readAll } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { unreadOf } from '../people/records';
import { noticesOf } from './records';

export const noticeHandlers: Handlers<typeof noticeCalls> = {
  listNotices: (bank, { user }, { cursor }) =>
    readPage(noticesOf(bank, user.id), { by: 'raisedAt', cursor }),

  markNoticesRead: (bank, { user }, { through }) =>
    transact(bank, async tx => {
      const countsRef = unreadOf(bank, user.id);
      const { counts } = await readAll(tx, { counts: countsRef });
      const { docs } = await tx.get(noticesOf(bank, user.id).where('unread', '==', true));
      const seen = docs.filter(doc => doc.data().raisedAt <= through);
      const notices = docs.length - seen.length;
      for (const { ref } of seen) tx.update(ref, { unread: false });
      if (notices !== (counts?.notices ?? 0)) {
        tx.set(countsRef, { notices }, { merge: true });
        markChanged(tx, bank, user.id, 'notices');
      }
      return {};
    }),
};
