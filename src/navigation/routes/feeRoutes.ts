import type { Account } from '../../../domain/accounts/model';
import type { Input } from '../../../domain/contract';
import { FeesPaidScreen } from '../../screens/fees/FeesPaidScreen';
import { FeesScreen } from '../../screens/fees/FeesScreen';
import { FeeStatementScreen } from '../../screens/fees/FeeStatementScreen';
import { PriceListScreen } from '../../screens/fees/PriceListScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type FeeParams = {
  Fees: undefined;
  /** With no account named, it is the one on Home. */
  FeesPaid: { account: Pick<Account, 'id' | 'openedAt'> } | undefined;
  FeeStatement: Input<'getFeeStatement'>;
  PriceList: undefined;
  Notices: undefined;
};

export const feeRoutes: RouteTable<FeeParams> = {
  Fees: { screen: FeesScreen, when: ['signedIn'] },
  FeesPaid: { screen: FeesPaidScreen, when: ['signedIn'] },
  FeeStatement: { screen: FeeStatementScreen, when: ['signedIn'] },
  PriceList: { screen: PriceListScreen, when: EVERYONE },
  Notices: { screen: NoticesScreen, when: ['signedIn'] },
};
