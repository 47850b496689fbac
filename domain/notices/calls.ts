import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, instant, nothing, pageOf } from '../core/fields';
import { noticeSchema } from './model';

export const noticeCalls = defineCalls({
  listNotices: {
    access: 'customer',
    watches: ['notices'],
    input: v.strictObject({ cursor }),
    output: pageOf(noticeSchema),
  },
  markNoticesRead: {
    access: 'customer',
    /** `through` is the time of the newest notice seen, so one that has just come stays unread. */
    input: v.strictObject({ through: instant }),
    output: nothing,
  },
});
