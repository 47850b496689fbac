import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { type Preferences, preferencesSchema } from '../../domain/people/preferences';
import { signedOut } from './sessionSlice';

const initialState = v.parse(preferencesSchema, {});

/** The phone's copy of the customer's preferences document. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesSeen(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { preferencesSeen } = preferencesSlice.actions;
