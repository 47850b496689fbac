import { NavigationContext } from '@react-navigation/native';
import inRange from 'lodash-es/inRange';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

/** The longest gap between the halves of a double tap, in milliseconds, as Android measures it. */
export const DOUBLE_TAP = 300;

export const wasJustNow = (moment: number) => inRange(Date.now() - moment, DOUBLE_TAP);

/** When a finger last pressed any button. */
let lastTapAt = 0;

/**
 * Makes a double tap count once. The control rests for a moment after it is pressed, and also if it
 * comes into view just after a tap on another, because the next step's button, a dialog's or the
 * previous screen's may now be under the same finger.
 */
export function useSingleTap(action: () => void) {
  const [isResting, setIsResting] = useState(() => wasJustNow(lastTapAt));
  // A slow phone can deliver the second tap before it has drawn the first, so state is too late.
  const isRestingNow = useRef(isResting);
  const isTouched = useRef(false);
  const navigation = useContext(NavigationContext);

  const rest = useCallback(() => {
    isRestingNow.current = true;
    setIsResting(true);
  }, []);

  useEffect(
    () => navigation?.addListener('focus', () => wasJustNow(lastTapAt) && rest()),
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
      if (isTouched.current) lastTapAt = Date.now();
      isTouched.current = false;
      rest();
      action();
    },
  };
}
