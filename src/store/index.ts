import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { branchSlice } from './branchSlice';
import { clockSlice } from './clockSlice';
import { displaySlice } from './displaySlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { supportSlice } from './supportSlice';

const reducer = combineSlices(
  branchSlice,
  supportSlice,
  noticeSlice,
  clockSlice,
  displaySlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;

export const createStore = (preloadedState: Partial<RootState>) =>
  configureStore({ reducer, preloadedState });

export type AppStore = ReturnType<typeof createStore>;

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
