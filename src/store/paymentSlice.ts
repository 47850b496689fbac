import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A confirmation, from just before it leaves until the customer has seen how it ended. */
export interface Attempt {
  userId: string;
  paymentId: string;
  idempotencyKey: string;
  stage: 'sending' | 'checking' | 'sent' | 'notSent';
}

const initialState: { attempts: Attempt[] } = { attempts: [] };

const without = (attempts: Attempt[], { idempotencyKey }: Attempt) =>
  attempts.filter(attempt => attempt.idempotencyKey !== idempotencyKey);

/** It holds only ids, and outlives a sign-out, so that doubt is settled at the next sign-in. */
export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    attemptRecorded(state, { payload }: PayloadAction<Attempt>) {
      state.attempts = [...without(state.attempts, payload), payload];
    },
    attemptForgotten(state, { payload }: PayloadAction<Attempt>) {
      state.attempts = without(state.attempts, payload);
    },
    sendingInterrupted(state) {
      for (const attempt of state.attempts)
        if (attempt.stage === 'sending') attempt.stage = 'checking';
    },
  },
});

export const { attemptRecorded, attemptForgotten, sendingInterrupted } = paymentSlice.actions;
