import memoize from 'lodash-es/memoize';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'twrnc';
import { colors, tailwindConfig } from '../../tailwind.config';
import { useAppSelector } from '../store';
import { TEXT_SCALES } from '../store/displaySlice';

export { colors };
export type Color = keyof typeof colors;

const NARROW_BELOW = 350;

/**
 * twrnc's `tw`, with each string of classes made into a style only once. twrnc would split and join
 * the string at every render, and a browser would work out a plain object's CSS for every view.
 */
function stylesFor(textScale: number) {
  const tailwind = create(tailwindConfig(textScale));
  const style = memoize(
    (classes: string) => StyleSheet.create({ style: tailwind.style(classes) }).style,
  );
  const tw = (strings: TemplateStringsArray, ...values: (string | number)[]) =>
    style(String.raw(strings, ...values));
  return Object.assign(tw, { style });
}

const themeFor = (textScale: number, isNarrow: boolean, reduceMotion: boolean) => ({
  tw: stylesFor(textScale),
  textScale,
  /** From this size, things that sit side by side are stacked. */
  isLargeText: textScale >= TEXT_SCALES.larger,
  /** Few words fit on a line, because the phone is small or the text is enlarged. */
  isNarrow,
  reduceMotion,
});

const ThemeContext = createContext(themeFor(1, false, false));

export const useTheme = () => useContext(ThemeContext);

export function usePhoneReducesMotion(): boolean {
  const [reduces, setReduces] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduces);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduces);
    return () => listener.remove();
  }, []);
  return reduces;
}

/**
 * Where the app's display setting and the phone's differ, the larger text or lesser motion is used.
 */
export function ThemeProvider({ children }: PropsWithChildren) {
  // A new theme redraws every mounted screen, so a setting is deferred until the tap that chose it
  // has been drawn. A new width is not, or the old layout would be drawn in it first.
  const display = useDeferredValue(useAppSelector(state => state.display));
  const { fontScale, width } = useWindowDimensions();
  const textScale = Math.min(
    Math.max(TEXT_SCALES[display.textSize], fontScale),
    TEXT_SCALES.largest,
  );
  const isNarrow = width / textScale < NARROW_BELOW;
  const reduceMotion = usePhoneReducesMotion() || display.reduceMotion;
  const theme = useMemo(
    () => themeFor(textScale, isNarrow, reduceMotion),
    [textScale, isNarrow, reduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
