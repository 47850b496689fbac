import { BranchFinderScreen } from '../../screens/branches/BranchFinderScreen';
import { BranchScreen } from '../../screens/branches/BranchScreen';
import { CounterScreen } from '../../screens/branches/CounterScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type BranchParams = {
  BranchFinder: undefined;
  Branch: { branchId: string };
  Counter: undefined;
};

export const branchRoutes: RouteTable<BranchParams> = {
  BranchFinder: { screen: BranchFinderScreen, when: EVERYONE },
  Branch: { screen: BranchScreen, when: EVERYONE },
  Counter: { screen: CounterScreen, when: EVERYONE },
};
