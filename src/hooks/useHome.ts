import { useAppSelector } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import { useRead } from './useRead';

export const useHome = () => useRead('getHome', {});

/** For screens that anyone can open: the current account as Home last had it, unless locked. */
export function useOwnAccount() {
  const current = useRead('getHome', {}, { enabled: false }).data?.current;
  return useAppSelector(selectIsUnlocked) ? current : undefined;
}
