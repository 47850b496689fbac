import { createSlice } from '@reduxjs/toolkit';

export const chequeSlice = createSlice({ name: 'cheque', initialState: {}, reducers: {} });
