import { Refusal } from '../../../domain/core/refusal';
import { earlierThan, type SupportMessage } from '../../../domain/support/messages';
import type { Bank } from '../core/bank';
import { resultsOf } from '../core/paging';
import type { UserRecord } from '../people/records';
import { messagesOf } from './records';

/** One PDF ends at whichever of these comes first. Earlier messages go in another. */
export const MOST_MESSAGES = 200;
const MOST_CHARACTERS = 100_000;

const BATCH = 50;

/** The latest messages before `beforeSeq` that fit in one PDF, oldest first. */
async function readPart(bank: Bank, userId: string, beforeSeq?: number) {
  const thread = messagesOf(bank, userId);
  const earlier = beforeSeq === undefined ? thread : thread.where('seq', '<', beforeSeq);
  const messages: SupportMessage[] = [];
  let characters = 0;
  for await (const stored of resultsOf(earlier.orderBy('seq', 'desc'), BATCH)) {
    const message = stored.data();
    messages.unshift(message);
    characters += message.body.length;
    if (messages.length >= MOST_MESSAGES || characters >= MOST_CHARACTERS) break;
  }
  return messages;
}

export async function getConversation(bank: Bank, user: UserRecord, beforeSeq?: number) {
  const messages = await readPart(bank, user.id, beforeSeq);
  const [first, last] = [messages[0], messages.at(-1)];
  if (!first || !last) throw new Refusal('not_found', 'There are no messages to share yet.');
  // Loaded here, so that the PDF libraries don't slow the rest of support's cold start.
  const { conversationPdf } = await import('./conversationPdf');
  const pdf = await conversationPdf({
    customerName: user.fullName,
    span: `Messages ${first.seq} to ${last.seq}`,
    messages,
    madeAt: bank.clock.now(),
  });
  return {
    fileName: `Coppice-messages-${first.seq}-to-${last.seq}.pdf`,
    base64: pdf.toString('base64'),
    earlierSeq: earlierThan(messages) ?? null,
  };
}
