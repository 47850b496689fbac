import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const TEXT_SCALES = { standard: 1, large: 1.25, larger: 1.5, largest: 2 };

export type TextSize = keyof typeof TEXT_SCALES;

interface Display {
  textSize: TextSize;
  reduceMotion: boolean;
}

const initialState: Display = { textSize: 'standard', reduceMotion: false };

export const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    displayChanged: (state, { payload }: PayloadAction<Partial<Display>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { displayChanged } = displaySlice.actions;
