import { isRefusal } from '../../domain/core/refusal';
import { type Move, moveAnswered, moveSent } from '../store/savingsSlice';
import type { Runtime } from './runtime';

/** The move is stored before it leaves, so that one whose answer is lost goes again under its id. */
export async function moveSavings({ call, saved, store }: Runtime, move: Move): Promise<void> {
  const isRepeat = store.getState().savings.unanswered !== null;
  store.dispatch(moveSent(move));
  await saved();
  try {
    await call('moveSavings', move);
    store.dispatch(moveAnswered());
  } catch (error) {
    // A repeat that is turned away before it is looked up says nothing of the first try.
    const isInDoubt = !isRefusal(error) || (isRepeat && isRefusal(error, 'session_locked', 'busy'));
    if (!isInDoubt) store.dispatch(moveAnswered());
    throw error;
  }
}
