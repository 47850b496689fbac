import type { RouteTable } from '../routeTable';

export type FeeParams = {
  Fees: undefined;
  PriceList: undefined;
  Notices: undefined;
};

export const feeRoutes = {} as RouteTable<FeeParams>;
