import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent } from 'react-native';
import { useRowsInView } from '../../hooks/useRowsInView';
import type { ThreadRow } from './threadRows';

const LEAST_HEIGHTS = { message: 78, outgoing: 78, date: 32, new: 32, aroundList: 172 };
const MEASURE_WAIT_MS = 50;
const NEAR_THE_END = 80;

/** New rows move the list only for someone who is at the end of it. */
const maintainVisibleContentPosition = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_THE_END,
};

/**
 * Scrolls an inverted thread. It opens at its new messages, shows a reply that is taller than the
 * screen from its start, and follows each message that the customer sends.
 */
export function useThreadScroll(rows: ThreadRow[], isUpdating: boolean) {
  const ref = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [last] = rows;
  const justSent = last?.kind === 'outgoing' ? last.key : null;
  const lastReply = last?.kind === 'message' && last.message.fromAgent ? last.key : null;
  const newLine = rows.findIndex(({ kind }) => kind === 'new');
  const goToLatest = useCallback(
    () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  // Where to scroll is decided as the rows arrive, because adding them moves the list by itself.
  const [held, setHeld] = useState({
    isOpening: true,
    hasNewLine: false,
    lastReply: null as string | null,
  });
  const [targetKey, setTargetKey] = useState<string | null>(null);
  const hasNewLine = newLine >= 0;
  const isOpening = held.isOpening && isUpdating;
  // A cached thread is left at its end until it is up to date, so that new replies can move it.
  const mayMove = hasNewLine || !isOpening;
  if (mayMove && (held.hasNewLine !== hasNewLine || held.lastReply !== lastReply)) {
    setHeld({ isOpening, hasNewLine, lastReply });
    const showsLine = hasNewLine && (held.isOpening || !held.hasNewLine);
    if (!isScrolledBack && !targetKey) setTargetKey(showsLine ? 'new' : lastReply);
  } else if (held.isOpening !== isOpening) setHeld({ ...held, isOpening });
  const target = rows.findIndex(({ key }) => key === targetKey);
  if (targetKey && target < 0) setTargetKey(null);
  const wasMeasured = useRef(false);

  useEffect(() => {
    if (justSent) goToLatest();
  }, [justSent, goToLatest]);

  useEffect(() => {
    if (target < 0) return undefined;
    // A row can't be scrolled to until it is measured, and a failed try clears the flag.
    const timer = setInterval(() => {
      wasMeasured.current = true;
      ref.current?.scrollToIndex({ index: target, viewPosition: 1, animated: false });
      if (!wasMeasured.current) return;
      clearInterval(timer);
      setTargetKey(null);
    }, MEASURE_WAIT_MS);
    return () => clearInterval(timer);
  }, [target]);

  const rowsInView = useRowsInView(
    rows,
    ({ kind }) => LEAST_HEIGHTS[kind],
    LEAST_HEIGHTS.aroundList,
  );
  const listProps = {
    ref,
    maintainVisibleContentPosition,
    initialNumToRender: Math.max(rowsInView, newLine + 1),
    onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
      setIsScrolledBack(nativeEvent.contentOffset.y > NEAR_THE_END);
    },
    onScrollToIndexFailed() {
      wasMeasured.current = false;
    },
  };
  return { listProps, isScrolledBack, goToLatest };
}
