import clamp from 'lodash-es/clamp';
import { type Answer, type CallName, definitionOf, type Input } from '../../domain/contract';
import { isRefusal } from '../../domain/core/refusal';
import { type Instant, MINUTE } from '../../domain/time/clock';
import type { AppStore } from '../store';
import { offsetMeasured } from '../store/clockSlice';
import { sessionChanged } from '../store/sessionSlice';
import type { Backend } from '../types/backend';
import { since } from './idleService';

export type Call = <Name extends CallName>(name: Name, input: Input<Name>) => Promise<Answer<Name>>;

/** The typed client. It tracks the bank's time, and locks or signs out when the server says so. */
export function createClient(
  backend: Backend,
  store: AppStore,
  onSessionEnded: (reason: string) => Promise<void>,
): Call {
  const sessionId = () => store.getState().session.current?.sessionId;

  /** The bank answered at some moment since `sentAt`, which is long ago if the app was suspended. */
  function keepTime(serverTime: Instant, sentAt: Instant) {
    const { offsetMs } = store.getState().clock;
    store.dispatch(offsetMeasured(clamp(offsetMs, serverTime - Date.now(), serverTime - sentAt)));
  }

  /** Only once a minute, as each change to the store is saved. */
  function noteAnswer(sentAt: Instant) {
    if (since(store.getState().session.current?.answeredAt ?? 0) >= MINUTE)
      store.dispatch(sessionChanged({ answeredAt: sentAt }));
  }

  return async <Name extends CallName>(name: Name, input: Input<Name>) => {
    const madeIn = definitionOf(name).access === 'visitor' ? undefined : sessionId();
    const sentAt = Date.now();
    try {
      // The server has already parsed its answer against the contract.
      const answer = (await backend.call(name, input)) as Answer<Name>;
      keepTime(answer.serverTime, sentAt);
      if (madeIn && madeIn === sessionId()) noteAnswer(sentAt);
      return answer;
    } catch (error) {
      if (madeIn && madeIn === sessionId()) {
        if (isRefusal(error, 'session_locked')) store.dispatch(sessionChanged({ locked: true }));
        if (isRefusal(error, 'session_ended', 'signed_out')) await onSessionEnded(error.message);
      }
      throw error;
    }
  };
}
