import { useWindowDimensions } from 'react-native';

/**
 * A list's `initialNumToRender`: enough rows to fill the screen, when `taken` points of it hold
 * other things. Fewer would leave a gap for a moment, and more would only delay the first frame.
 * Heights are the least that they can be, so that a gap is never left.
 */
export function useRowsInView<Row>(
  rows: readonly Row[],
  heightOf: (row: Row, index: number) => number,
  taken: number,
): number {
  let space = useWindowDimensions().height - taken;
  const lastInView = rows.findIndex((row, index) => (space -= heightOf(row, index)) <= 0);
  return Math.max(1, lastInView < 0 ? rows.length : lastInView + 1);
}
