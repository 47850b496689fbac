import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

interface BiometricsState {
  /** The phone's name for them while they are on for this session. */
  label: string | null;
  /** The phone destroyed the key, because a face or finger was added. */
  hasLostKey: boolean;
  /** From signing in until the customer has said yes or no to them. */
  isOnOffer: boolean;
}

const initialState: BiometricsState = { label: null, hasLostKey: false, isOnOffer: false };

export const biometricsSlice = createSlice({
  name: 'biometrics',
  initialState,
  reducers: {
    biometricsTurnedOn: (_state, { payload }: PayloadAction<string>) => ({
      ...initialState,
      label: payload,
    }),
    biometricsTurnedOff: () => initialState,
    keyLost: () => ({ ...initialState, hasLostKey: true }),
    biometricsOffered: state => ({ ...state, isOnOffer: true }),
    offerAnswered: state => ({ ...state, isOnOffer: false }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const {
  biometricsTurnedOn,
  biometricsTurnedOff,
  keyLost,
  biometricsOffered,
  offerAnswered,
} = biometricsSlice.actions;
