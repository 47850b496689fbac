import { useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppSelector } from '../store';
import { selectIsLocked } from '../store/sessionSlice';

/**
 * While locked, stops Android's Back button from closing screens that are hidden under the lock
 * screen.
 */
export function useLockedBackButton(): void {
  const isLocked = useAppSelector(selectIsLocked);

  // The newest listener is asked first. A layout effect puts this one between the two stacks'.
  useLayoutEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listener.remove();
  }, [isLocked]);
}
