import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { sleep } from '../services/drain';

/** The longest gap between the halves of a double tap, in milliseconds, as Android measures it. */
export const DOUBLE_TAP = 300;

/** Taps on any button that may yet turn out to be the first half of a double tap. */
let recentTaps = 0;

/** The wait starts once the tap's own work is done, because a slow phone can spend all of it drawing. */
async function noteTap() {
  recentTaps += 1;
  await sleep(0);
  await sleep(DOUBLE_TAP);
  recentTaps -= 1;
}

/**
 * Makes a double tap count once. The control "rests", ignoring presses, for a moment after it is
 * pressed. It also rests if it comes into view just after a tap on another, because the next step's
 * button, a dialog's or the previous screen's may now be under the same finger.
 */
export function useSingleTap(action: () => void) {
  const [isResting, setIsResting] = useState(recentTaps > 0);
  // A slow phone can deliver the second tap before it has drawn the first, so state is too late.
  const isRestingNow = useRef(isResting);
  const isTouched = useRef(false);
  const navigation = useContext(NavigationContext);

  const rest = useCallback(() => {
    isRestingNow.current = true;
    setIsResting(true);
  }, []);

  useEffect(
    () => navigation?.addListener('focus', () => recentTaps > 0 && rest()),
    [navigation, rest],
  );

  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => {
      isRestingNow.current = false;
      setIsResting(false);
    }, DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [isResting]);

  return {
    isResting,
    onPressIn() {
      isTouched.current = true;
    },
    onPress() {
      if (isResting || isRestingNow.current) return;
      if (isTouched.current) noteTap();
      isTouched.current = false;
      rest();
      action();
    },
  };
}
