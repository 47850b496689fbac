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
    const timer = setInterval(() => indexNextAnswer() || setIsReady(true), STEP_GAP_MS);
    return () => clearInterval(timer);
  }, [isReady]);
  return isReady;
}
