import union from 'lodash-es/union';
import { useEffect, useMemo, useState } from 'react';
import type { Thread } from '../../../domain/support/messages';
import { useToday } from '../../hooks/useBankTime';
import { useRuntime } from '../../hooks/useRuntime';
import { forgetOldest } from '../../services/threadService';
import { useAppSelector } from '../../store';
import { outgoingRemoved } from '../../store/supportSlice';
import { hasArrived, type ThreadRow, threadRows } from './threadRows';

/** A reply stays new after it is read, until the customer writes back or leaves. */
function useNewSeqs(thread: Thread | undefined): number[] {
  const unread = thread?.unreadSeqs ?? [];
  const lastOwn = thread?.messages.filter(({ fromAgent }) => !fromAgent).at(-1)?.seq;
  const [held, setHeld] = useState({ lastOwn, seqs: unread });
  const hasWrittenBack = held.lastOwn !== lastOwn;
  if (!hasWrittenBack && unread.every(seq => held.seqs.includes(seq))) return held.seqs;
  const seqs = hasWrittenBack ? unread : union(held.seqs, unread);
  setHeld({ lastOwn, seqs });
  // The line must arrive in the same render as its replies, or the list would scroll to the last one.
  return seqs;
}

/** The thread and the outbox as one list, newest first. */
export function useThreadRows(thread: Thread | undefined): ThreadRow[] {
  const runtime = useRuntime();
  const outbox = useAppSelector(state => state.support.outbox);
  const newSeqs = useNewSeqs(thread);
  const today = useToday();

  useEffect(() => {
    const arrived = outbox.filter(outgoing => hasArrived(outgoing, thread?.messages ?? []));
    if (arrived.length > 0) runtime.store.dispatch(outgoingRemoved(arrived.map(({ id }) => id)));
  }, [runtime, outbox, thread]);

  useEffect(() => () => forgetOldest(runtime), [runtime]);

  return useMemo(
    () => threadRows({ thread, outbox, newSeqs, today }).reverse(),
    [thread, outbox, newSeqs, today],
  );
}
