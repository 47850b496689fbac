import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../domain/time/clock';
import { signedOut } from './sessionSlice';

interface NoticeState {
  hasAskedPermission: boolean;
  /** When each scheduled reminder shows, on the phone's clock, by the id of its notice. */
  remindsAt: Record<string, Instant>;
}

const initialState: NoticeState = { hasAskedPermission: false, remindsAt: {} };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeStateChanged(state, { payload }: PayloadAction<Partial<NoticeState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, state => ({ ...state, remindsAt: {} })),
});

export const { noticeStateChanged } = noticeSlice.actions;
