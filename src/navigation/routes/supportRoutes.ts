import type { RouteTable } from '../routeTable';

export type SupportParams = {
  Help: undefined;
  Messages: undefined;
};

export const supportRoutes = {} as RouteTable<SupportParams>;
