import { useIsFocused, useRoute } from '@react-navigation/native';
import noop from 'lodash-es/noop';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { replaceScreen } from '../navigation/replaceScreens';
import type { InstructionDetails } from '../services/instructionKinds';
import {
  selectInDoubt,
  selectInstruction,
  selectOwnInstructions,
  sendInstruction,
  settleInstructions,
} from '../services/instructionService';
import { useAppDispatch, useAppSelector } from '../store';
import {
  type Instruction,
  instructionDismissed,
  type InstructionKind,
  isInDoubt,
} from '../store/instructionSlice';
import { selectUserId } from '../store/sessionSlice';
import type { Target } from '../types/navigation';
import { useIsCovered } from './useIsCovered';
import { useRuntime } from './useRuntime';

export const useInstructions = () => useAppSelector(selectOwnInstructions, shallowEqual);

export function useSettleInstructions(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectUserId);
  useEffect(() => (userId ? settleInstructions(runtime) : undefined), [runtime, userId]);
}

/** Once a screen in view shows how an instruction ended, Home no longer needs to. */
export function useDismissWhenSeen(key: string | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  useEffect(() => {
    if (key && isFocused && !isCovered) dispatch(instructionDismissed(key));
  }, [dispatch, key, isFocused, isCovered]);
}

/**
 * For the form that sends a kind of instruction. It waits while one is in doubt, even one sent
 * before this form was opened. Once the bank has it, the form gives way to `next`, or just closes.
 */
export function useInstructionForm<Kind extends InstructionKind>(
  kind: Kind,
  next?: (id: string) => Target,
) {
  const runtime = useRuntime();
  const route = useRoute();
  const inDoubt = useAppSelector(state => selectInDoubt(state, kind));
  const [key, setKey] = useState<string>();
  if (inDoubt && inDoubt.key !== key) setKey(inDoubt.key);

  // The form goes on showing an outcome after it has been dismissed from the store.
  const stored = useAppSelector(state => selectInstruction(state, key));
  const [latest, setLatest] = useState<Instruction>();
  if (stored && stored !== latest) setLatest(stored);
  useDismissWhenSeen(stored && !isInDoubt(stored) ? key : undefined);

  const hasArrived = !!latest && !isInDoubt(latest) && latest.status !== 'notSent';
  useEffect(() => {
    if (hasArrived) replaceScreen(route, next?.(latest.id ?? ''));
  }, [hasArrived, latest, next, route]);

  async function sendOrReject(details: InstructionDetails[Kind]) {
    if (hasArrived || selectInDoubt(runtime.store.getState(), kind)) return;
    const newKey = runtime.device.newUuid();
    setKey(newKey);
    await sendInstruction(runtime, kind, details, newKey);
  }

  return {
    latest,
    /** While it is, the form must not be edited: the bank may already have what it shows. */
    isBusy: !!inDoubt || hasArrived,
    /** A failure shows in `latest`, so this never rejects. */
    send: (details: InstructionDetails[Kind]) => sendOrReject(details).catch(noop),
    /** For a sheet that shows a refusal itself, such as a wrong code. */
    sendOrReject,
  };
}
