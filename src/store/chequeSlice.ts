import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

export type Side = 'front' | 'back';

export interface ChequePhoto {
  fileName: string;
  /** Set once it has uploaded, so that a retry sends only what is missing. */
  key?: string;
}

interface ChequeDraft extends Record<Side, ChequePhoto | null> {
  amount: string;
  payerName: string;
}

const initialState: ChequeDraft = { amount: '', payerName: '', front: null, back: null };

export const chequeSlice = createSlice({
  name: 'cheque',
  initialState,
  reducers: {
    chequeDrafted(state, { payload }: PayloadAction<Partial<ChequeDraft>>) {
      Object.assign(state, payload);
    },
    chequeDraftCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { chequeDrafted, chequeDraftCleared } = chequeSlice.actions;
