import { formatPence } from '../../../domain/money/format';
import { BelowTheFold } from '../../components/common';
import { CategoryShares } from '../../components/insights/CategoryShares';
import { FlowDetails } from '../../components/insights/FlowDetails';
import { MonthBars, type Series } from '../../components/insights/MonthBars';
import { MonthlyReport } from '../../components/insights/MonthlyReport';
import { Trend } from '../../components/insights/Trend';
import { Card, Text } from '../../components/ui';

const IN_AND_OUT: Series[] = [
  {
    label: 'In',
    color: 'green',
    heightOf: month => month.inPence / 100,
    wordsFor: month => `${formatPence(month.inPence)} in`,
  },
  {
    label: 'Out',
    color: 'field',
    heightOf: month => month.outPence / 100,
    wordsFor: month => `${formatPence(month.outPence)} out`,
  },
];

export const InsightsScreen = () => (
  <MonthlyReport title="Insights" what="your insights" icon="insights">
    {({ month, nearby, days }) => (
      <>
        <Card lead>
          <FlowDetails flow={month} />
        </Card>
        <MonthBars
          title="Money in and out"
          months={nearby}
          chosen={month}
          series={IN_AND_OUT}
          sign="£"
        />
        <CategoryShares
          title="Spending by category"
          amounts={month.spending.map(({ category, pence }) => ({ category, value: pence }))}
          format={formatPence}
          whenEmpty="You spent nothing in this month."
        />
        <BelowTheFold>
          <Trend days={days} />
          <Text variant="caption" color="secondary" centred>
            Pending transactions and moves between your Coppice accounts are left out.
          </Text>
        </BelowTheFold>
      </>
    )}
  </MonthlyReport>
);
