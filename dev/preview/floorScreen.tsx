import { CommonActions, StackActions } from '@react-navigation/native';
import { Screen } from '../../src/components/common';
import { Row, Text } from '../../src/components/ui';
import { navigationRef } from '../../src/navigation/navigationRef';
import { routes } from '../../src/navigation/routes';
import { EVERYONE } from '../../src/navigation/routeTable';

const open = (name: string) => navigationRef.dispatch(CommonActions.navigate(name));

const FloorScreen = () => (
  <Screen title="Floor">
    <Text>This screen has only a title and a paragraph, so no other can open more quickly.</Text>
  </Screen>
);

const FloorMenuScreen = () => (
  <Screen title="Benchmark">
    <Row title="Floor" onPress={() => open('Floor')} />
  </Screen>
);

/**
 * Adds the screen that the benchmark compares every other with. Like them, it opens at a tap on a
 * row. The menu with that row opens when the window gets a "floormenu" event, and
 * "floordone" closes both.
 */
export function addFloorScreen(): void {
  Object.assign(routes, {
    Floor: { screen: FloorScreen, when: EVERYONE },
    FloorMenu: { screen: FloorMenuScreen, when: EVERYONE },
  });
  addEventListener('floormenu', () => open('FloorMenu'));
  addEventListener('floordone', () => navigationRef.dispatch(StackActions.pop(2)));
}
