import type { Answer } from '../../domain/contract';
import {
  earlierThan,
  joinRuns,
  READ_MARKS_A_CALL,
  type SupportMessage,
} from '../../domain/support/messages';
import { SECOND } from '../../domain/time/clock';
import type { RootState } from '../store';
import { repliesMarked } from '../store/supportSlice';
import type { Unsubscribe } from '../types/device';
import { drain, sleep } from './drain';
import { refreshAreas } from './queries';
import type { Runtime } from './runtime';

type HeldThread = Answer<'getSupportThread'>;

export const THREAD_KEY = ['getSupportThread', {}] as const;

const KEPT_OFFLINE = 200;
const MARK_AGAIN_AFTER = 15 * SECOND;

const heldMessages = ({ queries }: Runtime) =>
  queries.getQueryData<HeldThread>(THREAD_KEY)?.messages ?? [];

/** Messages never change, so one call brings the thread up to date however far back it is loaded. */
export async function readLatest(runtime: Runtime): Promise<HeldThread> {
  const latest = await runtime.call('getSupportThread', {});
  return { ...latest, messages: joinRuns(heldMessages(runtime), latest.messages) };
}

function changeHeld({ queries }: Runtime, change: (held: SupportMessage[]) => SupportMessage[]) {
  // This brings no news of the latest page, so the thread must not come to look fresh.
  queries.setQueryData<HeldThread>(
    THREAD_KEY,
    held => held && { ...held, messages: change(held.messages) },
    { updatedAt: queries.getQueryState(THREAD_KEY)?.dataUpdatedAt },
  );
}

export async function readEarlier(runtime: Runtime): Promise<void> {
  const beforeSeq = earlierThan(heldMessages(runtime));
  if (beforeSeq === undefined) return;
  const { messages } = await runtime.call('getSupportThread', { beforeSeq });
  // Someone else may have signed in while the call was out.
  changeHeld(runtime, held =>
    held[0]?.userId === messages[0]?.userId ? joinRuns(messages, held) : held,
  );
}

/** Stops a long thread from filling the offline cache. */
export function forgetOldest(runtime: Runtime): void {
  if (heldMessages(runtime).length > KEPT_OFFLINE)
    changeHeld(runtime, held => held.slice(-KEPT_OFFLINE));
}

const nextMarks = ({ support: { seenSeqs } }: RootState) =>
  seenSeqs.length > 0 ? seenSeqs.slice(0, READ_MARKS_A_CALL) : undefined;

/** Tells the bank which replies have been on screen, those read offline among them. */
export const runReadMarks = ({ call, queries, store }: Runtime): Unsubscribe =>
  drain(store, nextMarks, async seqs => {
    try {
      await call('markSupportRead', { seqs });
      store.dispatch(repliesMarked(seqs));
      refreshAreas(queries, ['support']);
    } catch {
      await sleep(MARK_AGAIN_AFTER);
    }
  });
