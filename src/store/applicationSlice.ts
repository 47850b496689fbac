import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Answers, NO_ANSWERS, type Upload } from '../../domain/applications/answers';
import type { Product } from '../../domain/applications/model';
import { signedIn, signedOut } from './sessionSlice';

export interface ApplicationDraft {
  /** Becomes the application's id. */
  id: string;
  product: Product;
  /** Null until the mobile number is confirmed. */
  ownerId: string | null;
  /** Set for someone whose details the bank already holds. */
  isEstablished?: boolean;
  step: number;
  /** Where to carry on from, while an earlier step is being changed. */
  returnTo?: number;
  answers: Answers;
}

export interface ReplyDraft {
  text: string;
  photo: Upload | null;
}

interface ApplicationState {
  draft: ApplicationDraft | null;
  /** Unsent answers to the bank's questions, by question. */
  replies: Record<string, Partial<ReplyDraft>>;
}

const initialState: ApplicationState = { draft: null, replies: {} };

export const applicationSlice = createSlice({
  name: 'application',
  initialState,
  reducers: {
    draftStarted(state, { payload }: PayloadAction<Omit<ApplicationDraft, 'step' | 'answers'>>) {
      // Changing product keeps what was typed, but consent is given afresh for each.
      const answers = {
        ...NO_ANSWERS,
        ...state.draft?.answers,
        creditConsent: false,
        internalSwitch: null,
      };
      state.draft = { ...payload, step: 0, answers };
    },
    answered({ draft }, { payload }: PayloadAction<Partial<Answers>>) {
      if (draft) Object.assign(draft.answers, payload);
    },
    steppedTo({ draft }, { payload: step }: PayloadAction<number>) {
      if (draft) Object.assign(draft, { step, returnTo: undefined });
    },
    revisited({ draft }, { payload: step }: PayloadAction<number>) {
      if (draft) Object.assign(draft, { step, returnTo: draft.returnTo ?? draft.step });
    },
    draftClaimed({ draft }, { payload: userId }: PayloadAction<string>) {
      if (draft) draft.ownerId = userId;
    },
    draftRemoved(state) {
      state.draft = null;
    },
    replyEdited(
      { replies },
      { payload }: PayloadAction<{ to: string; edit: Partial<ReplyDraft> }>,
    ) {
      replies[payload.to] = { ...replies[payload.to], ...payload.edit };
    },
    replySent({ replies }, { payload: to }: PayloadAction<string>) {
      replies[to] = {};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) =>
        state.draft?.ownerId === payload.userId ? state : initialState,
      )
      .addCase(signedOut, () => initialState),
});

export const {
  draftStarted,
  answered,
  steppedTo,
  revisited,
  draftClaimed,
  draftRemoved,
  replyEdited,
  replySent,
} = applicationSlice.actions;
