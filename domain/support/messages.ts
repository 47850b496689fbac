import * as v from 'valibot';
import { cleaned, count, id, instant, photoKey } from '../core/fields';
import { cleanLine, cleanText } from '../text/clean';
import { MINUTE } from '../time/clock';
import { documentSchema } from './attachments';

export const LONGEST_MESSAGE = 4000;
export const READ_MARKS_A_CALL = 100;
export const TEXT_IF_UNREAD_FOR = 10 * MINUTE;

export const EMPTY_MESSAGE = 'Write a message first';
const TOO_LONG = 'That is over 4,000 characters. Shorten it, or send it in parts';

/** A message keeps its spacing, line breaks and emoji. */
export const messageBody = cleaned(cleanText, LONGEST_MESSAGE, TOO_LONG);

export const hasWords = (body: string): boolean => cleanLine(body) !== '';

export const requiredBody = (whenEmpty = EMPTY_MESSAGE) =>
  v.pipe(messageBody, v.check(hasWords, whenEmpty));

/** What a message can be about. The server and the app each have a table with these keys. */
const SUBJECT_KINDS = ['transaction', 'payment', 'cheque', 'complaint', 'dispute'] as const;

export const subjectSchema = v.strictObject({ kind: v.picklist(SUBJECT_KINDS), id });

export type Subject = v.InferOutput<typeof subjectSchema>;

const cardSchema = v.object({ ...subjectSchema.entries, title: v.string(), subtitle: v.string() });

export type SubjectCard = v.InferOutput<typeof cardSchema>;

export const messageSchema = v.object({
  id,
  userId: id,
  /** Its place in the thread: 1, 2, 3 and on, with no gaps. */
  seq: count,
  fromAgent: v.boolean(),
  /** Null on the customer's own messages, and on the bank's automatic ones. */
  agentName: v.nullable(v.string()),
  body: v.string(),
  about: v.nullable(cardSchema),
  photoKey: v.nullable(photoKey),
  document: v.optional(documentSchema),
  sentAt: instant,
});

export type SupportMessage = v.InferOutput<typeof messageSchema>;

/** Who wrote one of the bank's messages. */
export const senderOf = ({ agentName }: SupportMessage): string =>
  agentName ? `${agentName} at Coppice` : 'Automatic message';

export const threadSchema = v.object({
  /** An unbroken run, oldest first. */
  messages: v.array(messageSchema),
  /** The replies that the customer has not seen. */
  unreadSeqs: v.array(count),
  /** An agent has seen everything up to here. */
  agentReadSeq: count,
  complaintCount: count,
});

export type Thread = v.InferOutput<typeof threadSchema>;

/** The `beforeSeq` that asks for the page before these, or undefined at the thread's start. */
export const earlierThan = ([first]: SupportMessage[]): number | undefined =>
  first && first.seq > 1 ? first.seq : undefined;

/** Puts earlier messages in front of later ones, unless messages are missing between the two. */
export function joinRuns(earlier: SupportMessage[], later: SupportMessage[]): SupportMessage[] {
  const start = later[0]?.seq ?? 0;
  const before = earlier.filter(({ seq }) => seq < start);
  return before.at(-1)?.seq === start - 1 ? [...before, ...later] : later;
}
