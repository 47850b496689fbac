import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChangeCounts } from '../../domain/core/changes';
import type { Instant } from '../../domain/time/clock';

export interface Session {
  userId: string;
  sessionId: string;
  signOutKey?: string;
  locked: boolean;
  /** The last touch or keystroke, and the last that the server was told of, on the phone's clock. */
  activeAt: Instant;
  reportedAt: Instant;
  /** When the bank last answered this session, on the phone's clock. */
  answeredAt: Instant;
  changes: ChangeCounts;
}

/** Why the bank ended a session, and what was lost from the phone with it. */
interface Ending {
  reason: string;
  lost: string[];
}

export interface SignOut {
  /** The bank was out of reach, and still holds the session. */
  isAbandoned?: boolean;
  ending?: Ending;
}

interface SessionState {
  current: Session | null;
  abandoned: Pick<Session, 'sessionId' | 'signOutKey'>[];
  ending: Ending | null;
}

const initialState: SessionState = { current: null, abandoned: [], ending: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
      state.ending = null;
    },
    sessionChanged(state, { payload }: PayloadAction<Partial<Session>>) {
      if (state.current) Object.assign(state.current, payload);
    },
    /** Every slice that holds a customer's data resets on this. */
    signedOut(state, { payload }: PayloadAction<SignOut>) {
      if (payload.isAbandoned && state.current) {
        const { sessionId, signOutKey } = state.current;
        state.abandoned.push({ sessionId, signOutKey });
      }
      state.current = null;
      state.ending = payload.ending ?? null;
    },
    abandonedSessionEnded(state, { payload }: PayloadAction<string>) {
      state.abandoned = state.abandoned.filter(({ sessionId }) => sessionId !== payload);
    },
    endingRead(state) {
      state.ending = null;
    },
  },
  selectors: {
    selectUserId: ({ current }) => current?.userId ?? null,
    selectIsLocked: ({ current }) => current?.locked === true,
    selectIsUnlocked: ({ current }) => current?.locked === false,
  },
});

export const { signedIn, sessionChanged, signedOut, abandonedSessionEnded, endingRead } =
  sessionSlice.actions;
export const { selectUserId, selectIsLocked, selectIsUnlocked } = sessionSlice.selectors;
