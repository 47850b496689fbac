import { CarbonScreen } from '../../screens/insights/CarbonScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import type { RouteTable } from '../routeTable';

export type InsightParams = {
  Insights: undefined;
  Carbon: undefined;
};

export const insightRoutes: RouteTable<InsightParams> = {
  Insights: { screen: InsightsScreen, when: ['signedIn'] },
  Carbon: { screen: CarbonScreen, when: ['signedIn'] },
};
