import { BranchFinderScreen } from '../../screens/branches/BranchFinderScreen';
import { BranchScreen } from '../../screens/branches/BranchScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type BranchParams = {
  BranchFinder: undefined;
  Branch: { branchId: string };
};

export const branchRoutes: RouteTable<BranchParams> = {
  BranchFinder: { screen: BranchFinderScreen, when: EVERYONE },
  Branch: { screen: BranchScreen, when: EVERYONE },
};
