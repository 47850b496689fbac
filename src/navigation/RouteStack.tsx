import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo } from 'react';
import { useTheme } from '../theme';
import type { RouteName } from '../types/navigation';
import { routes } from './routes';
import type { Standing } from './routeTable';

const Stack = createNativeStackNavigator();

const FIRST_ROUTE: Record<Standing, RouteName> = {
  signedOut: 'Welcome',
  signedIn: 'Home',
  locked: 'Locked',
};

/** A stack of only those routes that exist in this sign-in state. */
export const RouteStack = memo(function RouteStack({ standing }: { standing: Standing }) {
  const { reduceMotion } = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={FIRST_ROUTE[standing]}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(routes)
        .filter(([, route]) => route.when.includes(standing))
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
