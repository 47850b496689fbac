import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { instructionCalls } from '../../domain/instructions/calls';
import type { InstructionOutcome } from '../../domain/instructions/outcome';
import { signedOut } from './sessionSlice';

export const INSTRUCTION_KINDS = [
  'payment',
  ...instructionCalls.settleInstruction.input.entries.kind.options,
] as const;

export type InstructionKind = (typeof INSTRUCTION_KINDS)[number];

/** An instruction, from just before it leaves until the customer has seen how it ended. */
export interface Instruction extends Omit<InstructionOutcome, 'status'> {
  kind: InstructionKind;
  /** Its idempotency key. */
  key: string;
  userId: string;
  status: 'sending' | 'checking' | InstructionOutcome['status'];
  /** The change counter of its area when the bank was last asked about it. */
  askedAtChange?: number;
}

export const isInDoubt = ({ status }: Instruction) => status === 'sending' || status === 'checking';

const initialState: { sent: Instruction[] } = { sent: [] };

export const instructionSlice = createSlice({
  name: 'instruction',
  initialState,
  reducers: {
    /** It takes the place of any earlier try that wasn't sent. */
    instructionSent(state, { payload }: PayloadAction<Instruction>) {
      const isEarlierTry = ({ kind, id, status }: Instruction) =>
        kind === payload.kind && id === payload.id && status === 'notSent';
      state.sent = [...state.sent.filter(each => !isEarlierTry(each)), payload];
    },
    instructionChanged(state, { payload }: PayloadAction<Partial<Instruction> & { key: string }>) {
      const instruction = state.sent.find(({ key }) => key === payload.key);
      if (instruction) Object.assign(instruction, payload);
    },
    instructionDismissed(state, { payload }: PayloadAction<string>) {
      state.sent = state.sent.filter(({ key }) => key !== payload);
    },
  },
  // Only ids outlive a sign-out. The bank gives the name and amount again at the next sign-in.
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      for (const each of state.sent)
        Object.assign(each, { status: 'checking', summary: null, reason: null });
    }),
});

export const { instructionSent, instructionChanged, instructionDismissed } =
  instructionSlice.actions;
