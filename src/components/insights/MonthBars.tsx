import { View } from 'react-native';
import { axisFor, formatMark } from '../../../domain/insights/axis';
import type { MonthInsight } from '../../../domain/insights/model';
import { formatMonth } from '../../../domain/time/format';
import { type Color, useTheme } from '../../theme';
import { Card, Section, Text } from '../ui';
import { Figure } from './Figure';

export const MONTHS_A_CHART = 6;

/** Of the part of a chart between its lowest and highest rules. */
export const PLOT_HEIGHT = 144;

const CAPTION_HEIGHT = 16;

export interface Series {
  label: string;
  color: Color;
  /** In the units of the axis. */
  heightOf(month: MonthInsight): number;
  wordsFor(month: MonthInsight): string;
}

interface MonthBarsProps {
  title: string;
  months: MonthInsight[];
  chosen: MonthInsight;
  series: Series[];
  sign?: string;
}

/**
 * A bar for each series in each month. They are plain views, which need no measuring first, so they
 * are in the screen's first frame.
 */
export function MonthBars({ title, months, chosen, series, sign }: MonthBarsProps) {
  const { tw, isLargeText, textScale } = useTheme();
  const sentences = months.map(
    month => `${formatMonth(month.month)}: ${series.map(each => each.wordsFor(month)).join(', ')}.`,
  );

  const { high, marks } = axisFor(
    series.flatMap(each => months.map(each.heightOf)).filter(height => height > 0),
  );
  const lineHeight = Math.round(CAPTION_HEIGHT * textScale);
  const marksDown = [...marks].reverse();

  const column = (month: MonthInsight) => (
    <View key={month.month} style={tw`w-1/${MONTHS_A_CHART} gap-2`}>
      <View style={tw`h-[${PLOT_HEIGHT}px] flex-row items-end justify-center gap-0.5`}>
        {series.map(({ label, color, heightOf }) => (
          <View
            key={label}
            style={[
              tw`w-1/${series.length + 1} bg-${color}`,
              { height: (Math.max(0, heightOf(month)) / high) * PLOT_HEIGHT },
            ]}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color={month === chosen ? 'ink' : 'secondary'}
        centred
        style={month === chosen && tw`underline`}
      >
        {formatMonth(month.month).slice(0, isLargeText ? 1 : 3)}
      </Text>
    </View>
  );

  return (
    <Section title={title}>
      <Card>
        <Figure description={[`${title}.`, ...sentences].join(' ')}>
          <View style={tw`flex-row gap-2 pt-2`}>
            <View style={tw`h-[${PLOT_HEIGHT + lineHeight}px] items-end justify-between`}>
              {marksDown.map(mark => (
                <Text key={mark} variant="caption" color="secondary">
                  {formatMark(mark, sign)}
                </Text>
              ))}
            </View>
            <View style={tw`flex-1 flex-row mt-[${lineHeight / 2}px]`}>
              <View style={tw`absolute w-full h-[${PLOT_HEIGHT + 1}px] justify-between`}>
                {marksDown.map(mark => (
                  <View key={mark} style={tw`h-px bg-line`} />
                ))}
              </View>
              {months.map(column)}
            </View>
          </View>
        </Figure>
        <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-x-4`}>
          {series.map(({ label, color }) => (
            <View key={label} style={tw`flex-row items-center gap-2`}>
              <View style={tw`size-3 rounded-full bg-${color}`} />
              <Text variant="small">{label}</Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
