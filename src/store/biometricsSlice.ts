import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

interface BiometricsState {
  /** The phone's name for them while they are on for this session. */
  label: string | null;
  /** The phone destroyed the key, because a face or finger was added. */
  hasLostKey: boolean;
}

const initialState: BiometricsState = { label: null, hasLostKey: false };

export const biometricsSlice = createSlice({
  name: 'biometrics',
  initialState,
  reducers: {
    biometricsTurnedOn: (_state, { payload }: PayloadAction<string>) => ({
      label: payload,
      hasLostKey: false,
    }),
    biometricsTurnedOff: () => initialState,
    keyLost: () => ({ label: null, hasLostKey: true }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { biometricsTurnedOn, biometricsTurnedOff, keyLost } = biometricsSlice.actions;
