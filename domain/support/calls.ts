import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { count, nothing, photoKey, uuid } from '../core/fields';
import { supportAgentCalls } from './agentCalls';
import { deskSchema } from './desk';
import {
  EMPTY_MESSAGE,
  hasWords,
  messageBody,
  messageSchema,
  READ_MARKS_A_CALL,
  subjectSchema,
  threadSchema,
} from './messages';

export const supportCalls = defineCalls({
  getSupportDesk: { access: 'visitor', watches: [], input: nothing, output: deskSchema },
  getSupportThread: {
    access: 'customer',
    watches: ['support', 'threadStatus'],
    input: v.strictObject({ beforeSeq: v.optional(count) }),
    output: threadSchema,
  },
  sendSupportMessage: {
    access: 'customer',
    limit: 'messages',
    input: v.pipe(
      v.strictObject({
        /** Chosen by the phone. A repeat gives back the first message. */
        id: uuid,
        body: messageBody,
        about: v.nullish(subjectSchema, null),
        photoKey: v.nullish(photoKey, null),
      }),
      v.check(message => hasWords(message.body) || message.photoKey !== null, EMPTY_MESSAGE),
    ),
    output: messageSchema,
  },
  markSupportRead: {
    access: 'customer',
    input: v.strictObject({ seqs: v.pipe(v.array(count), v.maxLength(READ_MARKS_A_CALL)) }),
    output: nothing,
  },
  ...supportAgentCalls,
});
