import type { RouteTable } from '../routeTable';

export type InsightParams = {
  Insights: undefined;
  Carbon: undefined;
};

export const insightRoutes = {} as RouteTable<InsightParams>;
