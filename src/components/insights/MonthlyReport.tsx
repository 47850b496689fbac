import { type ReactNode, useState } from 'react';
import {
  type DayInsight,
  type Insights,
  type MonthInsight,
  TRANSACTIONS_FOR_INSIGHTS,
} from '../../../domain/insights/model';
import type { IsoMonth } from '../../../domain/time/calendar';
import { useInsights } from '../../hooks/useInsights';
import { Loaded, Placeholder, Screen } from '../common';
import type { IconName } from '../ui';
import { MonthStepper } from '../ui/MonthStepper';
import { MONTHS_A_CHART } from './MonthBars';

interface Report {
  month: MonthInsight;
  /** The months to chart, with `month` among them. */
  nearby: MonthInsight[];
  days: DayInsight[];
}

interface MonthlyReportProps {
  title: string;
  what: string;
  icon: IconName;
  children(report: Report): ReactNode;
}

/** The frame of Insights and Carbon: their one read, the placeholder and the choice of month. */
export function MonthlyReport({ title, what, icon, children }: MonthlyReportProps) {
  const reading = useInsights();
  const [chosen, setChosen] = useState<IsoMonth>();

  function report({ transactionCount, months, days }: Insights) {
    const month = months.find(each => each.month === chosen) ?? months.at(-1);
    if (!month || transactionCount < TRANSACTIONS_FOR_INSIGHTS) {
      return (
        <Placeholder
          icon={icon}
          title="Not enough to show yet"
          text={`You'll see ${what} once you have ${TRANSACTIONS_FOR_INSIGHTS} current account transactions. So far you have ${transactionCount || 'none'}.`}
        />
      );
    }
    const first = Math.min(months.indexOf(month), Math.max(0, months.length - MONTHS_A_CHART));
    return (
      <>
        <MonthStepper
          month={month.month}
          allows={other => months.some(each => each.month === other)}
          onChange={setChosen}
        />
        {children({ month, nearby: months.slice(first, first + MONTHS_A_CHART), days })}
      </>
    );
  }

  return (
    <Screen title={title} onRefresh={reading.retry}>
      <Loaded reading={reading} what={what}>
        {report}
      </Loaded>
    </Screen>
  );
}
