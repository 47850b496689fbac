import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChangeCounts } from '../../domain/core/changes';
import type { Instant } from '../../domain/time/clock';

export interface Session {
  userId: string;
  sessionId: string;
  locked: boolean;
  /** The last touch or keystroke, and the last that the server was told of, on the phone's clock. */
  activeAt: Instant;
  reportedAt: Instant;
  changes: ChangeCounts;
}

interface SessionState {
  current: Session | null;
  /** A session that the server still holds because it was signed out of offline. */
  abandonedSessionId?: string;
}

const initialState: SessionState = { current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({ current: payload }),
    sessionChanged(state, { payload }: PayloadAction<Partial<Session>>) {
      if (state.current) Object.assign(state.current, payload);
    },
    /** Every slice that holds a customer's data resets on this. */
    signedOut: (_state, { payload }: PayloadAction<{ abandonedSessionId?: string }>) => ({
      current: null,
      ...payload,
    }),
  },
  selectors: {
    selectUserId: ({ current }) => current?.userId ?? null,
    selectIsLocked: ({ current }) => current?.locked === true,
    selectIsUnlocked: ({ current }) => current?.locked === false,
  },
});

export const { signedIn, sessionChanged, signedOut } = sessionSlice.actions;
export const { selectUserId, selectIsLocked, selectIsUnlocked } = sessionSlice.selectors;
