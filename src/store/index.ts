import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { clockSlice } from './clockSlice';
import { displaySlice } from './displaySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(clockSlice, displaySlice, preferencesSlice, sessionSlice);

export type RootState = ReturnType<typeof reducer>;

export const createStore = (preloadedState: Partial<RootState>) =>
  configureStore({ reducer, preloadedState });

export type AppStore = ReturnType<typeof createStore>;

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
