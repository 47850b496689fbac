import { useEffect } from 'react';
import { indexNextAnswer } from '../../domain/support/answerSearch';

const STEP_GAP_MS = 20;

/** Builds Help's search index a little at a time, so that the first key doesn't wait for it all. */
export function useAnswerIndex(): void {
  useEffect(() => {
    const timer = setInterval(() => indexNextAnswer() || clearInterval(timer), STEP_GAP_MS);
    return () => clearInterval(timer);
  }, []);
}
