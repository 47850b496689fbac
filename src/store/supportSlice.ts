import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash-es/difference';
import union from 'lodash-es/union';
import type { Problem, Topic } from '../../domain/cases/model';
import type { SentDocument } from '../../domain/support/attachments';
import { hasWords, type SubjectCard } from '../../domain/support/messages';
import { signedIn, signedOut } from './sessionSlice';

/** `fileName` is what `device.files` keeps it under. */
export type Attachment = { fileName: string } & (
  { kind: 'photo' } | ({ kind: 'pdf' } & Omit<SentDocument, 'key'>)
);

export interface Draft {
  body: string;
  about: SubjectCard | null;
  attachment: Attachment | null;
}

export interface Outgoing extends Draft {
  id: string;
  /** Set once its attachment has been uploaded. */
  mediaKey: string | null;
  /** Set once the bank has it. It then waits here only until the thread is next read. */
  seq: number | null;
  /** Why it has not been sent. A failed message holds back later ones, to keep their order. */
  trouble: { failed: boolean; text: string } | null;
}

export interface ComplaintDraft {
  topic: Topic | null;
  body: string;
}

export interface DisputeDraft {
  transactionId: string;
  problem: Problem | null;
  body: string;
}

interface SupportState {
  draft: Draft;
  complaintDraft: ComplaintDraft | null;
  /** One for each transaction, with the one that was last edited or sent first. */
  disputeDrafts: DisputeDraft[];
  outbox: Outgoing[];
  /** Replies that have been on screen, which the bank has yet to hear of. */
  seenSeqs: number[];
}

const initialState: SupportState = {
  draft: { body: '', about: null, attachment: null },
  complaintDraft: null,
  disputeDrafts: [],
  outbox: [],
  seenSeqs: [],
};

const NOT_YET_TRIED = { mediaKey: null, seq: null, trouble: null };

const isUnsent = ({ seq }: Outgoing) => seq === null;

export const supportSlice = createSlice({
  name: 'support',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(state.draft, payload);
    },
    /** Adds what the customer asked Help to whatever they had already written. */
    questionDrafted({ draft }, { payload: question }: PayloadAction<string>) {
      if (!draft.body.includes(question)) draft.body = `${draft.body}\n${question}`.trim();
    },
    /** A card with nothing written about it would otherwise go with the next message, weeks later. */
    draftLeft({ draft }) {
      if (!hasWords(draft.body) && !draft.attachment) draft.about = null;
    },
    messageQueued(state, { payload }: PayloadAction<{ id: string; body: string }>) {
      state.outbox.push({ ...initialState.draft, ...payload, ...NOT_YET_TRIED });
    },
    /** One step, so that a crash leaves the words in the draft or the outbox, and never both. */
    draftQueued(state, { payload: id }: PayloadAction<string>) {
      state.outbox.push({ ...state.draft, id, ...NOT_YET_TRIED });
      state.draft = initialState.draft;
    },
    outgoingChanged(state, { payload }: PayloadAction<Partial<Outgoing> & { id: string }>) {
      const outgoing = state.outbox.find(({ id }) => id === payload.id);
      if (outgoing) Object.assign(outgoing, payload);
    },
    outgoingRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.outbox = state.outbox.filter(({ id }) => !ids.includes(id));
    },
    outboxRetried(state) {
      for (const outgoing of state.outbox) if (outgoing.trouble?.failed) outgoing.trouble = null;
    },
    repliesSeen(state, { payload }: PayloadAction<number[]>) {
      state.seenSeqs = union(state.seenSeqs, payload);
    },
    repliesMarked(state, { payload }: PayloadAction<number[]>) {
      state.seenSeqs = difference(state.seenSeqs, payload);
    },
    complaintDrafted(state, { payload }: PayloadAction<ComplaintDraft | null>) {
      state.complaintDraft = payload;
    },
    /** A draft about another transaction is kept only if something is written in it. */
    disputeDrafted(state, { payload }: PayloadAction<DisputeDraft>) {
      const others = state.disputeDrafts.filter(
        ({ transactionId, body }) => transactionId !== payload.transactionId && hasWords(body),
      );
      state.disputeDrafts = [payload, ...others];
    },
    /** No report can be edited while one is on its way, so that one's draft is still the first. */
    disputeArrived(state) {
      state.disputeDrafts.shift();
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
  selectors: {
    selectNextUnsent: ({ outbox }) => outbox.find(isUnsent),
    selectHasFailed: ({ outbox }) => outbox.some(({ trouble }) => trouble?.failed),
    selectUnsentCount: ({ outbox }) => outbox.filter(isUnsent).length,
  },
});

export const {
  draftChanged,
  questionDrafted,
  draftLeft,
  draftQueued,
  messageQueued,
  outgoingChanged,
  outgoingRemoved,
  outboxRetried,
  repliesSeen,
  repliesMarked,
  complaintDrafted,
  disputeDrafted,
  disputeArrived,
} = supportSlice.actions;
export const { selectNextUnsent, selectHasFailed, selectUnsentCount } = supportSlice.selectors;
