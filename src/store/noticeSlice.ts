import { createSlice } from '@reduxjs/toolkit';

export const noticeSlice = createSlice({ name: 'notice', initialState: {}, reducers: {} });
