import { View } from 'react-native';
import { axisFor } from '../../../domain/insights/axis';
import type { MonthInsight } from '../../../domain/insights/model';
import { formatMonth } from '../../../domain/time/format';
import { type Color, colors, useTheme } from '../../theme';
import { Card, Section, Text } from '../ui';
import { Plot } from './Plot';

export const MONTHS_A_CHART = 6;

const BAR_GAP = 2;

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

/** A bar for each series in each month, drawn as the strips under a line that is not shown. */
export function MonthBars({ title, months, chosen, series, sign }: MonthBarsProps) {
  const { tw, isLargeText } = useTheme();
  const sentences = months.map(
    month => `${formatMonth(month.month)}: ${series.map(each => each.wordsFor(month)).join(', ')}.`,
  );

  const names = months.map(({ month }) => formatMonth(month).slice(0, isLargeText ? 1 : 3));

  function draw(width: number) {
    const spacing = width / MONTHS_A_CHART / (series.length + 1);
    const barsOf = (month: MonthInsight) =>
      series.map(({ heightOf, color }) => ({
        value: heightOf(month),
        showStrip: heightOf(month) > 0,
        stripColor: colors[color],
      }));
    return {
      data: months.flatMap(month => [...barsOf(month), { value: 0 }]),
      color: colors.transparent,
      initialSpacing: spacing,
      spacing,
      stripWidth: spacing - BAR_GAP,
      stripOpacity: 1,
    };
  }

  return (
    <Section title={title}>
      <Card>
        <Plot
          inColumns
          description={[`${title}.`, ...sentences].join(' ')}
          axis={axisFor(series.flatMap(each => months.map(each.heightOf)))}
          sign={sign}
          labels={Array.from({ length: MONTHS_A_CHART }, (_, n) => names[n] ?? '')}
          chosen={months.indexOf(chosen)}
          draw={draw}
        />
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
