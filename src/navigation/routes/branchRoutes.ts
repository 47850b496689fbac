import type { RouteTable } from '../routeTable';

export type BranchParams = {
  BranchFinder: undefined;
};

export const branchRoutes = {} as RouteTable<BranchParams>;
