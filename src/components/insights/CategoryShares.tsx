import sumBy from 'lodash-es/sumBy';
import { View } from 'react-native';
import type { Category } from '../../../domain/transactions/categories';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { colors, useTheme } from '../../theme';
import { TONES } from '../../theme/tones';
import { Card, Row, Rows, Section, Text } from '../ui';
import { Figure } from './Figure';
import { PieChart } from './giftedCharts';

const RADIUS = 76;

interface CategorySharesProps {
  title: string;
  amounts: { category: Category; value: number }[];
  format(value: number): string;
  whenEmpty: string;
}

/** A ring of categories, largest first, over the rows that name its parts. */
export function CategoryShares({ title, amounts, format, whenEmpty }: CategorySharesProps) {
  const { tw, isLargeText } = useTheme();
  const total = sumBy(amounts, 'value');
  const parts = amounts
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value)
    .map(({ category, value }) => ({
      ...CATEGORY_LOOKS[category],
      value,
      share: value * 100 < total ? 'Under 1%' : `${Math.round((value * 100) / total)}%`,
    }));
  const description = [title, ...parts.map(part => `${part.label}: ${part.share}`)].join('. ');

  return (
    <Section title={title}>
      <Rows>
        {parts.length === 0 && (
          <Card>
            <Text color="secondary">{whenEmpty}</Text>
          </Card>
        )}
        {/* The ring is hidden at large text, because the rows then lose the coloured icons that explain it. */}
        {parts.length > 0 && !isLargeText && (
          <Card>
            <Figure description={description} minHeight={2 * RADIUS}>
              {() => (
                <View style={tw`items-center`}>
                  <PieChart
                    donut
                    radius={RADIUS}
                    innerRadius={RADIUS * 0.6}
                    strokeWidth={2}
                    strokeColor={colors.card}
                    data={parts.map(({ value, tone }) => ({
                      value,
                      color: colors[TONES[tone].color],
                    }))}
                  />
                </View>
              )}
            </Figure>
          </Card>
        )}
        {parts.map(({ label, share, value, ...emblem }) => (
          <Row
            key={label}
            crowded={false}
            emblem={emblem}
            title={label}
            subtitle={share}
            figure={format(value)}
          />
        ))}
      </Rows>
    </Section>
  );
}
