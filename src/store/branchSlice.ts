import { createSlice } from '@reduxjs/toolkit';

export const branchSlice = createSlice({ name: 'branch', initialState: {}, reducers: {} });
