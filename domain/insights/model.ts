import sum from 'lodash-es/sum';
import * as v from 'valibot';
import { count, isoDate, isoMonth } from '../core/fields';
import { CATEGORIES } from '../transactions/categories';
import { categorySchema } from '../transactions/model';

export const TRANSACTIONS_FOR_INSIGHTS = 5;
export const MONTHS_SHOWN = 12;
export const TREND_DAYS = 30;

const flow = { inPence: count, outPence: count };

const monthSchema = v.object({
  month: isoMonth,
  ...flow,
  /** Only the categories in which something was spent. */
  spending: v.pipe(
    v.array(v.object({ category: categorySchema, pence: count, carbonGrams: count })),
    v.maxLength(CATEGORIES.length),
  ),
});

/** Months and days run oldest first, up to today, with the quiet ones filled in. */
export const insightsSchema = v.object({
  transactionCount: count,
  months: v.pipe(v.array(monthSchema), v.maxLength(MONTHS_SHOWN)),
  days: v.pipe(v.array(v.object({ date: isoDate, ...flow })), v.maxLength(TREND_DAYS)),
});

export type Insights = v.InferOutput<typeof insightsSchema>;
export type MonthInsight = Insights['months'][number];
export type DayInsight = Insights['days'][number];
export type Flow = Pick<DayInsight, 'inPence' | 'outPence'>;

export const netOf = ({ inPence, outPence }: Flow): number => inPence - outPence;

export const totalFlow = (flows: Partial<Flow>[]): Flow => ({
  inPence: sum(flows.map(flow => flow.inPence ?? 0)),
  outPence: sum(flows.map(flow => flow.outPence ?? 0)),
});

/** Money in less money out, from the first day to the end of each. */
export const runningNet = (days: DayInsight[]) =>
  days.map((day, n) => ({ ...day, netPence: netOf(totalFlow(days.slice(0, n + 1))) }));
