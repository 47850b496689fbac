import { CommonActions, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, View, type ViewStyle } from 'react-native';
import { CoveredContext } from '../hooks/useIsCovered';
import { useAppSelector } from '../store';
import { selectIsLocked, selectUserId } from '../store/sessionSlice';
import { colors, useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { RouteStack } from './RouteStack';

/** iOS destroys the native views under `display: none`, and their scroll positions with them. */
const COVERED: ViewStyle =
  Platform.OS === 'web'
    ? { display: 'none' }
    : { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' };

const container = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } },
  documentTitle: { enabled: false },
};

/** Goes up at each sign-out, so that no screen, with what was typed into it, outlives one. */
function useSignOutCount(isSignedIn: boolean): number {
  const [seen, setSeen] = useState({ isSignedIn, count: 0 });
  if (seen.isSignedIn !== isSignedIn)
    setSeen({ isSignedIn, count: seen.count + (isSignedIn ? 0 : 1) });
  return seen.count;
}

/**
 * Signing in removes Welcome from the stack. A screen that stays open, as an application does, gets
 * Home beneath it.
 */
function putHomeBeneath(): void {
  const routes = navigationRef.getRootState()?.routes;
  if (!routes || routes[0]?.name === 'Home') return;
  navigationRef.dispatch(
    CommonActions.reset({
      routes: [{ name: 'Home' }, ...routes.map(({ key, name, params }) => ({ key, name, params }))],
    }),
  );
}

/** While locked, the main stack is hidden but stays mounted, so unlocking returns to it intact. */
export function RootNavigator() {
  const { tw } = useTheme();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isLocked = useAppSelector(selectIsLocked);
  const signOutCount = useSignOutCount(isSignedIn);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[tw`flex-1`, isLocked && COVERED]}>
        <CoveredContext value={isLocked}>
          <NavigationContainer
            key={signOutCount}
            ref={navigationRef}
            onStateChange={isSignedIn ? putHomeBeneath : undefined}
            {...container}
          >
            <RouteStack signInState={isSignedIn ? 'signedIn' : 'signedOut'} />
          </NavigationContainer>
        </CoveredContext>
      </View>
      {isLocked && (
        <NavigationContainer {...container}>
          <RouteStack signInState="locked" />
        </NavigationContainer>
      )}
    </>
  );
}
