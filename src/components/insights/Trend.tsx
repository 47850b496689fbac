import { memo, useState } from 'react';
import { View } from 'react-native';
// Before React Native 0.87, the package's index throws without a native gradient library. This chart
// needs only react-native-svg.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { axisFor, formatMark } from '../../../domain/insights/axis';
import { netOf, runningNet, totalFlow } from '../../../domain/insights/model';
import { type DayInsight, TREND_DAYS } from '../../../domain/insights/model';
import { formatSignedPence } from '../../../domain/money/format';
import { formatDayAndMonth } from '../../../domain/time/format';
import { colors, useTheme } from '../../theme';
import { Card, Section, Text } from '../ui';
import { Figure } from './Figure';
import { FlowDetails } from './FlowDetails';
import { PLOT_HEIGHT } from './MonthBars';

const DIGIT_WIDTH = 8;

/** A line that fills the width that it is given, with a label under each end. */
function Line({ pounds, ends }: { pounds: number[]; ends: string[] }) {
  const { tw, textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const axis = axisFor(pounds);
  const marks = axis.marks.map(mark => formatMark(mark, '£'));
  const gutter = (Math.max(...marks.map(mark => mark.length)) * textScale + 1) * DIGIT_WIDTH;
  return (
    <View
      style={tw`min-h-[${PLOT_HEIGHT}px] pt-2`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={pounds.map(value => ({ value: value - axis.low }))}
          color={colors.green}
          thickness={3}
          width={width - gutter}
          height={PLOT_HEIGHT}
          initialSpacing={0}
          spacing={(width - gutter) / (pounds.length - 1)}
          endSpacing={0}
          maxValue={axis.high - axis.low}
          noOfSections={marks.length - 1}
          yAxisLabelTexts={marks}
          yAxisLabelWidth={gutter}
          yAxisTextStyle={tw`font-regular text-xs text-secondary`}
          yAxisThickness={0}
          xAxisColor={colors.line}
          xAxisLabelsHeight={0}
          rulesColor={colors.line}
          rulesType="solid"
          allowFontScaling={false}
          disableScroll
          hideDataPoints
        />
      )}
      <View style={[tw`flex-row justify-between`, { marginLeft: gutter }]}>
        {ends.map((label, n) => (
          <Text key={n} variant="caption" color="secondary">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

export const Trend = memo(function Trend({ days }: { days: DayInsight[] }) {
  const running = runningNet(days);
  const moves = running
    .filter(day => netOf(day) !== 0)
    .map(day => `${formatDayAndMonth(day.date)}: ${formatSignedPence(day.netPence)}.`);
  return (
    <Section title={`Last ${TREND_DAYS} days`}>
      <Card>
        <FlowDetails flow={totalFlow(days)} />
        <Figure description={`Running total of cash flow. ${moves.join(' ') || 'No change.'}`}>
          <Line
            pounds={running.map(day => day.netPence / 100)}
            ends={[...days.slice(0, 1), ...days.slice(-1)].map(day => formatDayAndMonth(day.date))}
          />
        </Figure>
      </Card>
    </Section>
  );
});
