import { CommonActions } from '@react-navigation/native';
import type { Target } from '../types/navigation';
import { navigationRef } from './navigationRef';

/** The screens of the main stack, from the bottom up. */
export const openScreens = () =>
  (navigationRef.getRootState()?.routes ?? []).map(({ key, name, params }) => ({
    key,
    name,
    params,
  }));

/**
 * Closes the screens that `matches` picks, and puts `target` where the topmost was. Unlike
 * `navigation.replace`, it leaves alone any screen that has been opened over them.
 */
export function replaceScreens(
  matches: (screen: { key: string; name: string }) => boolean,
  target?: Target,
): void {
  const screens = openScreens();
  const topmost = screens.filter(matches).at(-1);
  if (!topmost) return;
  const routes = screens.flatMap<{ name: string; params?: object }>(screen => {
    if (!matches(screen)) return [screen];
    return target && screen === topmost ? [{ name: target[0], params: target[1] }] : [];
  });
  navigationRef.dispatch(CommonActions.reset({ routes }));
}

/** `replaceScreens` for one screen, which moves on when its call is answered. */
export const replaceScreen = (route: { key: string }, target?: Target): void =>
  replaceScreens(({ key }) => key === route.key, target);
