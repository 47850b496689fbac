import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './useIsCovered';

/** Has a phone's screen reader say `words` when they appear. Browsers go by the view's role. */
export function useAnnouncement(words: string | null | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (words && !isCovered) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isCovered]);
}
