import { type Answer, type CallName, definitionOf, type Input } from '../../domain/contract';
import { isRefusal } from '../../domain/contract/refusal';
import type { AppStore } from '../store';
import { offsetMeasured } from '../store/clockSlice';
import { sessionChanged } from '../store/sessionSlice';
import type { Backend } from '../types/backend';

export type Call = <Name extends CallName>(name: Name, input: Input<Name>) => Promise<Answer<Name>>;

/** The typed client. It keeps business time, and follows the server when a session locks or ends. */
export function createClient(
  backend: Backend,
  store: AppStore,
  onSessionEnded: () => Promise<void>,
): Call {
  const sessionId = () => store.getState().session.current?.sessionId;

  return async <Name extends CallName>(name: Name, input: Input<Name>) => {
    const madeIn = definitionOf(name).access === 'visitor' ? undefined : sessionId();
    try {
      // The server has already parsed its answer against the contract.
      const answer = (await backend.call(name, input)) as Answer<Name>;
      store.dispatch(offsetMeasured(answer.serverTime - Date.now()));
      return answer;
    } catch (error) {
      if (madeIn && madeIn === sessionId()) {
        if (isRefusal(error, 'session_locked')) store.dispatch(sessionChanged({ locked: true }));
        if (isRefusal(error, 'session_ended', 'signed_out')) await onSessionEnded();
      }
      throw error;
    }
  };
}
