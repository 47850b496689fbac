import { memo } from 'react';
import { axisFor } from '../../../domain/insights/axis';
import { netOf, runningNet, totalFlow } from '../../../domain/insights/model';
import { type DayInsight, TREND_DAYS } from '../../../domain/insights/model';
import { formatSignedPence } from '../../../domain/money/format';
import { formatDayAndMonth } from '../../../domain/time/format';
import { colors } from '../../theme';
import { Card, Section } from '../ui';
import { FlowDetails } from './FlowDetails';
import { Plot } from './Plot';

export const Trend = memo(function Trend({ days }: { days: DayInsight[] }) {
  const running = runningNet(days);
  const pounds = running.map(day => day.netPence / 100);
  const axis = axisFor(pounds);
  const moves = running
    .filter(day => netOf(day) !== 0)
    .map(day => `${formatDayAndMonth(day.date)}: ${formatSignedPence(day.netPence)}.`);
  return (
    <Section title={`Last ${TREND_DAYS} days`}>
      <Card>
        <FlowDetails flow={totalFlow(days)} />
        <Plot
          description={`Running total of cash flow. ${moves.join(' ') || 'No change.'}`}
          axis={axis}
          sign="£"
          labels={[...days.slice(0, 1), ...days.slice(-1)].map(day => formatDayAndMonth(day.date))}
          draw={width => ({
            data: pounds.map(value => ({ value: value - axis.low })),
            initialSpacing: 0,
            spacing: width / (days.length - 1),
            color: colors.green,
            thickness: 3,
          })}
        />
      </Card>
    </Section>
  );
});
