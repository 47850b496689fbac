import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { type axisFor, formatMark } from '../../../domain/insights/axis';
import { colors, useTheme } from '../../theme';
import { Text } from '../ui';
import { Figure } from './Figure';
import { LineChart } from './giftedCharts';

const HEIGHT = 144;
const DIGIT_WIDTH = 8;

interface PlotProps {
  description: string;
  axis: ReturnType<typeof axisFor>;
  /** Goes before each mark, like "£". */
  sign?: string;
  labels: string[];
  /** The index of the label that stands out. */
  chosen?: number;
  /** Labels sit under the middle of equal columns, or else out to both ends. */
  inColumns?: boolean;
  /** The data and its look, for a plot this wide. Values count up from the foot of the axis. */
  draw(width: number): ComponentProps<typeof LineChart>;
}

/** The axes, rules and labels that the charts share. */
export function Plot({ description, axis, sign, labels, chosen, inColumns, draw }: PlotProps) {
  const { tw, textScale } = useTheme();
  const marks = axis.marks.map(mark => formatMark(mark, sign));
  const gutter = (Math.max(...marks.map(mark => mark.length)) * textScale + 1) * DIGIT_WIDTH;
  return (
    <Figure description={description} minHeight={HEIGHT}>
      {width => (
        <View style={tw`pt-2`}>
          <LineChart
            width={width - gutter}
            height={HEIGHT}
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
            endSpacing={0}
            disableScroll
            hideDataPoints
            {...draw(width - gutter)}
          />
          <View style={[tw`flex-row justify-between`, { marginLeft: gutter }]}>
            {labels.map((label, n) => (
              <Text
                key={n}
                variant="caption"
                color={n === chosen ? 'ink' : 'secondary'}
                centred
                style={[inColumns && tw`flex-1`, n === chosen && tw`underline`]}
              >
                {label}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Figure>
  );
}
