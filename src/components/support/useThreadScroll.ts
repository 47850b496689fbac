import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent } from 'react-native';
import type { ThreadRow } from './threadRows';

const FIRST_ROWS = 15;
const MEASURE_WAIT_MS = 50;
const NEAR_THE_END = 80;

/** New rows move the list only for someone who is at the end of it. */
const maintainVisibleContentPosition = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_THE_END,
};

/** Opens an inverted thread at its new messages, and follows each one that the customer sends. */
export function useThreadScroll(rows: ThreadRow[]) {
  const ref = useRef<FlatList<ThreadRow>>(null);
  const newLine = rows.findIndex(({ kind }) => kind === 'new');
  const lineShown = useRef(false);
  const justSent = rows[0]?.kind === 'outgoing' ? rows[0].key : null;
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const goToLatest = useCallback(
    () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  useEffect(() => {
    if (justSent) goToLatest();
  }, [justSent, goToLatest]);

  useEffect(() => {
    lineShown.current ||= isScrolledBack;
    if (newLine < 0 || lineShown.current) return undefined;
    // A row can't be scrolled to until it is measured, and a failed try clears the flag.
    const timer = setInterval(() => {
      lineShown.current = true;
      ref.current?.scrollToIndex({ index: newLine, viewPosition: 1, animated: false });
      if (lineShown.current) clearInterval(timer);
    }, MEASURE_WAIT_MS);
    return () => clearInterval(timer);
  }, [newLine, isScrolledBack]);

  const listProps = {
    ref,
    maintainVisibleContentPosition,
    initialNumToRender: Math.max(FIRST_ROWS, newLine + 1),
    onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
      setIsScrolledBack(nativeEvent.contentOffset.y > NEAR_THE_END);
    },
    onScrollToIndexFailed() {
      lineShown.current = false;
    },
  };
  return { listProps, isScrolledBack, goToLatest };
}
