import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../domain/core/refusal';
import type { SupportMessage } from '../../../domain/support/messages';
import { cleanText } from '../../../domain/text/clean';
import type { Tx } from '../core/documents';
import { messagesOf } from './records';
import { type OpenThread, saveThread } from './thread';

type Content = Pick<SupportMessage, 'id' | 'body'> &
  Partial<Pick<SupportMessage, 'about' | 'photoKey' | 'document' | 'agentName'>>;

function append(tx: Tx, { bank, thread }: OpenThread, content: Content, fromAgent: boolean) {
  const { id, body, about = null, photoKey = null, agentName = null, document } = content;
  const { userId } = thread;
  const seq = thread.lastSeq + 1;
  const sentAt = bank.clock.now();
  const message = {
    id,
    userId,
    seq,
    fromAgent,
    agentName,
    body,
    about,
    photoKey,
    sentAt,
    ...(document && { document }),
  };
  tx.create(messagesOf(bank, userId).doc(id), message);
  thread.lastSeq = seq;
  thread.openSince ??= sentAt;
  return message;
}

export function addCustomerMessage(tx: Tx, open: OpenThread, content: Content): SupportMessage {
  const message = append(tx, open, content, false);
  open.thread.lastCustomerSeq = message.seq;
  open.thread.waitingSince ??= message.sentAt;
  return message;
}

/** Without an `agentName` it shows as automatic. A `quiet` one raises no badge and no text. */
export function addBankMessage(
  tx: Tx,
  open: OpenThread,
  content: Content & { quiet?: boolean },
): SupportMessage {
  const message = append(tx, open, content, true);
  if (!content.quiet) open.thread.unread.push({ seq: message.seq, sentAt: message.sentAt });
  return message;
}

/**
 * Adds a line that says what the bank has just done, and saves the thread, in the caller's commit.
 * It needs no answer, so it leaves a resolved thread resolved.
 */
export function tellCustomer(
  tx: Tx,
  open: OpenThread,
  body: string,
  options: Partial<Pick<Content, 'id' | 'about' | 'agentName'>> & { quiet?: boolean } = {},
): SupportMessage {
  const { openSince } = open.thread;
  const line = addBankMessage(tx, open, { id: randomUUID(), body, ...options });
  open.thread.openSince = openSince;
  saveThread(tx, open);
  return line;
}

/**
 * Answers a repeated message id with the first message. A repeat with different words is refused,
 * or they would be lost.
 */
export function repeatOf(first: SupportMessage, again: Pick<SupportMessage, 'body' | 'fromAgent'>) {
  // The first may have been stored by 1.0.0, which did not clean messages.
  if (cleanText(first.body) === again.body && first.fromAgent === again.fromAgent) return first;
  throw idInUse();
}

export const idInUse = () => new Refusal('conflict', 'A different message was sent with that id.');
