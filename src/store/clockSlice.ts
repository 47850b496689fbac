import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SECOND } from '../../domain/time/clock';

/** Differences this small are the network's delay, not the clocks'. */
const JITTER = 5 * SECOND;

/** How far the bank's business time is ahead of the phone's clock. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    offsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.offsetMs) > JITTER) state.offsetMs = payload;
    },
  },
});

export const { offsetMeasured } = clockSlice.actions;
