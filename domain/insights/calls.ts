import { defineCalls } from '../core/define';
import { nothing } from '../core/fields';
import { insightsSchema } from './model';

export const insightCalls = defineCalls({
  /** All that Insights and Carbon show of the current account. With none, it is empty. */
  getInsights: { access: 'customer', watches: ['account'], input: nothing, output: insightsSchema },
});
