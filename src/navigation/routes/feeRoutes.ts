import { FeesScreen } from '../../screens/fees/FeesScreen';
import { PriceListScreen } from '../../screens/fees/PriceListScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type FeeParams = {
  Fees: undefined;
  PriceList: undefined;
  Notices: undefined;
};

export const feeRoutes: RouteTable<FeeParams> = {
  Fees: { screen: FeesScreen, when: ['signedIn'] },
  PriceList: { screen: PriceListScreen, when: EVERYONE },
  Notices: { screen: NoticesScreen, when: ['signedIn'] },
};
