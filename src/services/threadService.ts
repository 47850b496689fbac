import type { Answer } from '../../domain/contract';
import {
  earlierThan,
  joinRuns,
  READ_MARKS_A_CALL,
  type SupportMessage,
} from '../../domain/support/messages';
import { SECOND } from '../../domain/time/clock';
import type { RootState } from '../store';
import { selectUserId } from '../store/sessionSlice';
import { repliesMarked } from '../store/supportSlice';
import type { Unsubscribe } from '../types/device';
import { drain, sleep } from './drain';
import type { Runtime } from './runtime';

type HeldThread = Answer<'getSupportThread'>;

export const THREAD_KEY = ['getSupportThread', {}] as const;

const KEPT_OFFLINE = 200;
const MARK_AGAIN_AFTER = 15 * SECOND;

const heldMessages = ({ queries }: Runtime) =>
  queries.getQueryData<HeldThread>(THREAD_KEY)?.messages ?? [];

const lastSeqOf = (messages: SupportMessage[]) => messages.at(-1)?.seq ?? 0;

/** Edits the cached thread without marking it as fresh, which only a real read may do. */
function changeHeld({ queries }: Runtime, change: Partial<HeldThread>) {
  const { dataUpdatedAt: updatedAt, isInvalidated } = queries.getQueryState(THREAD_KEY) ?? {};
  queries.setQueryData<HeldThread>(THREAD_KEY, held => held && { ...held, ...change }, {
    updatedAt,
  });
  if (isInvalidated) queries.invalidateQueries({ queryKey: THREAD_KEY, refetchType: 'none' });
}

/** Someone else may have signed in while a call was out. */
const isOwn = ({ store }: Runtime, [first]: SupportMessage[]) =>
  first?.userId === selectUserId(store.getState());

/**
 * Messages never change, so one call brings the thread up to date however far back it is loaded.
 * It goes further back only to reach an unread reply.
 */
export async function readLatest(runtime: Runtime): Promise<HeldThread> {
  // The last held message is read again, so that an empty answer can only mean an empty thread.
  const fromSeq = lastSeqOf(heldMessages(runtime));
  const latest = await runtime.call('getSupportThread', { fromSeq });
  const [firstUnread = Infinity] = latest.unreadSeqs;
  let messages = joinRuns(heldMessages(runtime), latest.messages);
  while (messages[0] && messages[0].seq > firstUnread && messages.length < KEPT_OFFLINE) {
    const earlier = await runtime.call('getSupportThread', { beforeSeq: messages[0].seq });
    if (!isOwn(runtime, earlier.messages)) break;
    messages = [...earlier.messages, ...messages];
  }
  const thread = { ...latest, messages };
  // New messages are cached at once, because a later change may cancel this read before it returns.
  const isNews = lastSeqOf(messages) > lastSeqOf(heldMessages(runtime));
  if (isNews && isOwn(runtime, latest.messages)) changeHeld(runtime, thread);
  return thread;
}

export async function readEarlier(runtime: Runtime): Promise<void> {
  const beforeSeq = earlierThan(heldMessages(runtime));
  if (beforeSeq === undefined) return;
  const { messages } = await runtime.call('getSupportThread', { beforeSeq });
  if (isOwn(runtime, messages))
    changeHeld(runtime, { messages: joinRuns(messages, heldMessages(runtime)) });
}

/** Stops a long thread from filling the offline cache. */
export function forgetOldest(runtime: Runtime): void {
  const held = heldMessages(runtime);
  if (held.length > KEPT_OFFLINE) changeHeld(runtime, { messages: held.slice(-KEPT_OFFLINE) });
}

const nextMarks = ({ support: { seenSeqs } }: RootState) =>
  seenSeqs.length > 0 ? seenSeqs.slice(0, READ_MARKS_A_CALL) : undefined;

/** Tells the bank which replies have been on screen, those read offline among them. */
export const runReadMarks = ({ call, store }: Runtime): Unsubscribe =>
  drain(store, nextMarks, async seqs => {
    try {
      await call('markSupportRead', { seqs });
      store.dispatch(repliesMarked(seqs));
    } catch {
      await sleep(MARK_AGAIN_AFTER);
    }
  });
