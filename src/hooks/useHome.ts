import { useAppSelector } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import { useRead } from './useRead';

export const useHome = () => useRead('getHome', {});

/** For screens that anyone can open: Home as it last was, unless the app is locked. */
export function useLastHome() {
  const home = useRead('getHome', {}, { enabled: false }).data;
  return useAppSelector(selectIsUnlocked) ? home : undefined;
}

export const useOwnAccount = () => useLastHome()?.current;
