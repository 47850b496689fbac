import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const initialState: { myBranchId: string | null } = { myBranchId: null };

export const branchSlice = createSlice({
  name: 'branch',
  initialState,
  reducers: {
    myBranchChosen: (_state, { payload }: PayloadAction<string | null>) => ({
      myBranchId: payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectMyBranchId: ({ myBranchId }) => myBranchId },
});

export const { myBranchChosen } = branchSlice.actions;
export const { selectMyBranchId } = branchSlice.selectors;
