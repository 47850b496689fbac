import type { RouteTable } from '../routeTable';

export type ChequeParams = {
  Cheques: undefined;
  DepositCheque: undefined;
  Cheque: { chequeId: string };
};

export const chequeRoutes = {} as RouteTable<ChequeParams>;
