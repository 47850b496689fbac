import sumBy from 'lodash-es/sumBy';
import type { DayInsight, Flow } from './model';

export const netOf = ({ inPence, outPence }: Flow): number => inPence - outPence;

export const totalFlow = (flows: Partial<Flow>[]): Flow => ({
  inPence: sumBy(flows, flow => flow.inPence ?? 0),
  outPence: sumBy(flows, flow => flow.outPence ?? 0),
});

/** Money in less money out, from the first day to the end of each. */
export const runningNet = (days: DayInsight[]) =>
  days.map((day, n) => ({ ...day, netPence: netOf(totalFlow(days.slice(0, n + 1))) }));
