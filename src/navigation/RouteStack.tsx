import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo } from 'react';
import { useTheme } from '../theme';
import type { RouteName } from '../types/navigation';
import { routes } from './routes';
import type { SignInState } from './routeTable';

const Stack = createNativeStackNavigator();

const FIRST_ROUTE: Record<SignInState, RouteName> = {
  signedOut: 'Welcome',
  signedIn: 'Home',
  locked: 'Locked',
};

/** A stack of only those routes that exist in this sign-in state. */
export const RouteStack = memo(function RouteStack({ signInState }: { signInState: SignInState }) {
  const { reduceMotion } = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={FIRST_ROUTE[signInState]}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(routes)
        .filter(([, route]) => route.when.includes(signInState))
        .map(([name, { screen, isTab }]) => (
          <Stack.Screen
            key={name}
            name={name}
            // Each table has already matched its screens to their parameters.
            component={screen as ComponentType}
            options={{ animation: isTab || reduceMotion ? 'none' : 'default' }}
          />
        ))}
    </Stack.Navigator>
  );
});
