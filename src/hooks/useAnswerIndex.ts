import { useEffect, useState } from 'react';
import { indexNextAnswer } from '../../domain/support/answerSearch';

const STEP_GAP_MS = 20;

/**
 * Builds Help's search index a little at a time, and says whether it is ready. A search made
 * before then would build the rest at once, and hold up the next keys.
 */
export function useAnswerIndex(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) return undefined;
    let timer: ReturnType<typeof setInterval> | undefined;
    // It starts at the next frame, so that no step holds up the drawing of the screen.
    const frame = requestAnimationFrame(() => {
      timer = setInterval(() => indexNextAnswer() || setIsReady(true), STEP_GAP_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearInterval(timer);
    };
  }, [isReady]);
  return isReady;
}
