import { createSlice } from '@reduxjs/toolkit';

export const applicationSlice = createSlice({
  name: 'application',
  initialState: {},
  reducers: {},
});
