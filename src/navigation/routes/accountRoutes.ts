import { HomeScreen } from '../../screens/account/HomeScreen';
import { MoreScreen } from '../../screens/account/MoreScreen';
import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Home: undefined;
  More: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  Home: { screen: HomeScreen, when: ['signedIn'], isTab: true },
  More: { screen: MoreScreen, when: ['signedIn'], isTab: true },
};
