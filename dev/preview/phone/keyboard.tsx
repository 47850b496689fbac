import { Fragment, useEffect, useId } from 'react';
import { ScrollView, View } from 'react-native';
import type { Keyboard } from '../../../src/types/device';

let isTabbing = false;
addEventListener('keydown', ({ key }) => (isTabbing ||= key === 'Tab'), true);
addEventListener('pointerdown', () => (isTabbing = false), true);

/** For each screen and sheet, what takes the focus if it is showing. */
const takers = new Set<() => void>();

/** A sheet that opened along with its screen has no control to hand the focus back to. */
function rescueFocus() {
  for (const take of takers) if (document.activeElement === document.body) take();
}

/**
 * A browser drops the focus along with the screen that held it. As a screen comes into view, this
 * puts it back where it was, or on the first control.
 */
function keepFocus(screen: HTMLElement) {
  let last: HTMLElement | undefined;
  let wasShown = false;
  screen.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement) last = target;
  });
  function take() {
    if (!isTabbing || !screen.checkVisibility() || screen.contains(document.activeElement)) return;
    (last?.isConnected ? last : screen.querySelector<HTMLElement>('[tabindex="0"]'))?.focus();
  }
  function restore() {
    if (!wasShown) take();
    wasShown = screen.checkVisibility();
  }
  takers.add(take);

  // The first hears of a new screen before it is drawn, and the second of one that is uncovered.
  const observers = [new ResizeObserver(restore), new IntersectionObserver(restore)];
  for (const observer of observers) observer.observe(screen);
  return () => {
    for (const observer of observers) observer.disconnect();
    takers.delete(take);
    requestAnimationFrame(rescueFocus);
  };
}

const AvoidingView: Keyboard['AvoidingView'] = props => {
  const id = useId();
  useEffect(() => {
    const screen = document.getElementById(id);
    return screen ? keepFocus(screen) : undefined;
  }, [id]);
  return <View id={id} {...props} />;
};

export const keyboard: Keyboard = { Provider: Fragment, AvoidingView, ScrollView };
