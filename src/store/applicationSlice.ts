import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pick from 'lodash-es/pick';
import {
  type Answers,
  answersGivenIn,
  NO_ANSWERS,
  type Upload,
} from '../../domain/applications/answers';
import type { Product } from '../../domain/applications/model';
import { signedIn, signedOut } from './sessionSlice';

export interface ApplicationDraft {
  /** Becomes the application's id. */
  id: string;
  product: Product;
  /** Null until the mobile number is confirmed. */
  ownerId: string | null;
  /** Whether the bank held their details when it was started. Home has the later word. */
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
  /** At most one for each product, with the one last opened first. */
  drafts: ApplicationDraft[];
  /** Unsent answers to the bank's questions, by question. */
  replies: Record<string, Partial<ReplyDraft>>;
}

const initialState: ApplicationState = { drafts: [], replies: {} };

type Opening = Omit<ApplicationDraft, 'step' | 'answers'> & { onFile?: Partial<Answers> };

type ForProduct<More> = PayloadAction<{ product: Product } & More>;

const draftFor = ({ drafts }: ApplicationState, product: Product) =>
  drafts.find(draft => draft.product === product);

export const applicationSlice = createSlice({
  name: 'application',
  initialState,
  reducers: {
    /** Resumes the product's draft, or else starts one from what is already known. */
    draftOpened(state, { payload: { onFile, ...opening } }: PayloadAction<Opening>) {
      const draft = draftFor(state, opening.product) ?? {
        ...opening,
        step: 0,
        answers: {
          ...NO_ANSWERS,
          ...onFile,
          ...answersGivenIn(state.drafts[0]?.answers),
          // These are asked afresh for each application.
          creditConsent: false,
          internalSwitch: null,
        },
      };
      state.drafts = [draft, ...state.drafts.filter(({ product }) => product !== draft.product)];
    },
    answered({ drafts }, { payload: { product, edit } }: ForProduct<{ edit: Partial<Answers> }>) {
      // Otherwise, submitting an older draft would undo a correction to who they are.
      const shared = pick(edit, 'fullName', 'dob', 'email', 'mobile');
      for (const draft of drafts)
        Object.assign(draft.answers, draft.product === product ? edit : shared);
    },
    steppedTo(state, { payload: { product, step } }: ForProduct<{ step: number }>) {
      const draft = draftFor(state, product);
      if (draft) Object.assign(draft, { step, returnTo: undefined });
    },
    revisited(state, { payload: { product, step } }: ForProduct<{ step: number }>) {
      const draft = draftFor(state, product);
      if (draft) Object.assign(draft, { step, returnTo: draft.returnTo ?? draft.step });
    },
    draftsClaimed({ drafts }, { payload: userId }: PayloadAction<string>) {
      for (const draft of drafts) draft.ownerId = userId;
    },
    draftRemoved(state, { payload: product }: PayloadAction<Product>) {
      state.drafts = state.drafts.filter(draft => draft.product !== product);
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
        state.drafts[0]?.ownerId === payload.userId ? state : initialState,
      )
      .addCase(signedOut, () => initialState),
});

export const {
  draftOpened,
  answered,
  steppedTo,
  revisited,
  draftsClaimed,
  draftRemoved,
  replyEdited,
  replySent,
} = applicationSlice.actions;
