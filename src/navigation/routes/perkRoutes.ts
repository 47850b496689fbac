import type { RouteTable } from '../routeTable';

export type PerkParams = {
  Perks: undefined;
};

export const perkRoutes = {} as RouteTable<PerkParams>;
