import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { applicationSlice } from './applicationSlice';
import { biometricsSlice } from './biometricsSlice';
import { branchSlice } from './branchSlice';
import { chequeSlice } from './chequeSlice';
import { clockSlice } from './clockSlice';
import { displaySlice } from './displaySlice';
import { instructionSlice } from './instructionSlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { supportSlice } from './supportSlice';

export const reducer = combineSlices(
  applicationSlice,
  biometricsSlice,
  branchSlice,
  chequeSlice,
  clockSlice,
  displaySlice,
  instructionSlice,
  noticeSlice,
  preferencesSlice,
  sessionSlice,
  supportSlice,
);

export type RootState = ReturnType<typeof reducer>;

export const createStore = (preloadedState: Partial<RootState>) =>
  configureStore({ reducer, preloadedState });

export type AppStore = ReturnType<typeof createStore>;

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
