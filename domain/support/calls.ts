import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { count, nothing, photoKey, uuid } from '../core/fields';
import { supportAgentCalls } from './agentCalls';
import { documentSchema } from './attachments';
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
    input: v.strictObject({
      beforeSeq: v.optional(count),
      /** Leaves out the messages before this one, which the caller already holds. */
      fromSeq: v.optional(count),
    }),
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
        document: v.optional(documentSchema),
      }),
      v.check(
        message => hasWords(message.body) || !!(message.photoKey ?? message.document),
        EMPTY_MESSAGE,
      ),
    ),
    output: messageSchema,
  },
  /** The thread as a PDF. A long one comes in parts: `earlierSeq` is the `beforeSeq` of the next. */
  getConversation: {
    access: 'customer',
    watches: [],
    makesFile: true,
    input: v.strictObject({ beforeSeq: v.optional(count) }),
    output: v.object({ fileName: v.string(), base64: v.string(), earlierSeq: v.nullable(count) }),
  },
  markSupportRead: {
    access: 'customer',
    input: v.strictObject({ seqs: v.pipe(v.array(count), v.maxLength(READ_MARKS_A_CALL)) }),
    output: nothing,
  },
  ...supportAgentCalls,
});
