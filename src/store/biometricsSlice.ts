import { createSlice } from '@reduxjs/toolkit';

export const biometricsSlice = createSlice({ name: 'biometrics', initialState: {}, reducers: {} });
