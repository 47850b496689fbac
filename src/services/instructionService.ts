import { onlineManager } from '@tanstack/react-query';
import { isRefusal } from '../../domain/core/refusal';
import { type InstructionOutcome, NOT_SENT } from '../../domain/instructions/outcome';
import { SECOND } from '../../domain/time/clock';
import type { RootState } from '../store';
import {
  type Instruction,
  instructionChanged,
  type InstructionKind,
  instructionSent,
  isInDoubt,
} from '../store/instructionSlice';
import { selectUserId } from '../store/sessionSlice';
import type { Unsubscribe } from '../types/device';
import { problemText } from '../utils/problem';
import { drain, sleep } from './drain';
import { type InstructionDetails, KINDS } from './instructionKinds';
import { NoAnswer } from './noAnswer';
import { settlePayment } from './paymentService';
import { refreshAreas } from './queries';
import type { Runtime } from './runtime';

const LONGEST_REST = 30 * SECOND;

export const selectOwnInstructions = (state: RootState): Instruction[] =>
  state.instruction.sent.filter(({ userId }) => userId === selectUserId(state));

export const selectInstruction = (state: RootState, key: string | undefined) =>
  selectOwnInstructions(state).find(each => each.key === key);

export const selectInDoubt = (state: RootState, kind: InstructionKind, id: string | null = null) =>
  selectOwnInstructions(state).find(
    each => each.kind === kind && each.id === id && isInDoubt(each),
  );

/** An answer that comes after a sign-out is dropped, so that no name or amount is left on the phone. */
function record(
  { store, queries }: Runtime,
  key: string,
  outcome: InstructionOutcome & Pick<Instruction, 'askedAtChange'>,
) {
  const instruction = selectInstruction(store.getState(), key);
  if (!instruction) return;
  const { areas, clearDraft } = KINDS[instruction.kind];
  const summary = outcome.summary ?? instruction.summary;
  store.dispatch(instructionChanged({ ...outcome, key, summary }));
  if (!isInDoubt(instruction)) return;
  // The draft is cleared only at the bank's first answer. After that, any draft is for a new
  // instruction.
  if (clearDraft && outcome.status !== 'notSent' && !instruction.id) store.dispatch(clearDraft);
  refreshAreas(queries, areas);
}

/**
 * Stores an instruction and then sends it, once. It rejects only when the bank has certainly not
 * acted. With no answer it resolves, and `settleInstructions` finds out what happened.
 */
export async function sendInstruction<Kind extends InstructionKind>(
  runtime: Runtime,
  kind: Kind,
  details: InstructionDetails[Kind],
  key: string,
): Promise<void> {
  const { store } = runtime;
  const userId = selectUserId(store.getState());
  const { id = null, summary } = KINDS[kind].describe(details);
  if (!userId) throw new NoAnswer();
  if (selectInDoubt(store.getState(), kind, id)) return;

  store.dispatch(
    instructionSent({ kind, key, userId, id, summary, status: 'sending', reason: null }),
  );
  let hasLeft = false;
  try {
    await runtime.saved();
    if (!onlineManager.isOnline()) throw new NoAnswer();
    hasLeft = true;
    record(runtime, key, await KINDS[kind].send(runtime, details, key));
  } catch (error) {
    if (hasLeft && !isRefusal(error)) {
      store.dispatch(instructionChanged({ key, status: 'checking' }));
      return;
    }
    record(runtime, key, { ...NOT_SENT, id, reason: problemText(error) });
    throw error;
  }
}

async function askBank(runtime: Runtime, instruction: Instruction): Promise<InstructionOutcome> {
  const { kind, key } = instruction;
  if (kind === 'payment') return settlePayment(runtime, instruction.id, key);
  const { status, id, summary, reason } = await runtime.call('settleInstruction', { kind, key });
  return { status, id, summary, reason };
}

const changeCountOf = (state: RootState, { kind }: Instruction) =>
  state.session.current?.changes[KINDS[kind].areas[0]] ?? 0;

const selectUnsettled = (state: RootState) =>
  selectOwnInstructions(state).filter(
    each =>
      each.status === 'checking' ||
      (each.status === 'pending' && each.askedAtChange !== changeCountOf(state, each)),
  );

/** Asks the bank about each instruction that got no answer, and again whenever a pending one may have ended. */
export function settleInstructions(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  let misses = 0;

  /**
   * Moves to the next after a failure, so that one which the bank can't answer doesn't hold up the
   * rest.
   */
  function nextToAskAbout(state: RootState) {
    const unsettled = selectUnsettled(state);
    return unsettled[misses % unsettled.length];
  }

  async function settle(instruction: Instruction) {
    // A screen that was waiting for this outcome dismisses it at once, which saves the call.
    await sleep(0);
    if (!selectInstruction(store.getState(), instruction.key)) return;
    const askedAtChange = changeCountOf(store.getState(), instruction);
    try {
      record(runtime, instruction.key, { ...(await askBank(runtime, instruction)), askedAtChange });
      misses = 0;
    } catch {
      await sleep(Math.min(LONGEST_REST, SECOND * 2 ** misses++));
    }
  }

  return drain(store, nextToAskAbout, settle);
}
