import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Input } from '../../domain/contract';
import { signedOut } from './sessionSlice';

export type Move = Input<'moveSavings'>;

/** A move that left and got no answer. Only this very one may be sent next. */
const initialState: { unanswered: Move | null } = { unanswered: null };

export const savingsSlice = createSlice({
  name: 'savings',
  initialState,
  reducers: {
    moveSent: (_state, { payload }: PayloadAction<Move>) => ({ unanswered: payload }),
    moveAnswered: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { moveSent, moveAnswered } = savingsSlice.actions;
