import { createSlice } from '@reduxjs/toolkit';

export const supportSlice = createSlice({ name: 'support', initialState: {}, reducers: {} });
