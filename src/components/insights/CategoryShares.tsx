import sumBy from 'lodash-es/sumBy';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { Category } from '../../../domain/transactions/categories';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { colors, useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';
import { BelowTheFold } from '../common';
import { Card, Row, Rows, Section, Text } from '../ui';
import { Figure } from './Figure';

const RADIUS = 76;
const THICKNESS = 30;
const GAP = 2;
const ROWS_IN_VIEW = 3;

/** Amber, darkened for text, can't be told from orange in the ring. Gold matches its yellow tile. */
const strokeOf = (tone: Tone) => colors[tone === 'amber' ? 'gold' : TONES[tone].color];

/** Each part is one dash on the stroke of a circle. They run clockwise from the top. */
function Ring({ parts, total }: { parts: { value: number; tone: Tone }[]; total: number }) {
  const middle = RADIUS - THICKNESS / 2;
  const lengthOf = (value: number) => (2 * Math.PI * middle * value) / total;
  const gap = parts.length > 1 ? GAP : 0;
  return (
    <Svg width={2 * RADIUS} height={2 * RADIUS}>
      <G transform={`translate(${RADIUS} ${RADIUS}) rotate(-90)`}>
        {parts.map(({ value, tone }, n) => (
          <Circle
            key={n}
            r={middle}
            fill="none"
            stroke={strokeOf(tone)}
            strokeWidth={THICKNESS}
            strokeDasharray={[
              Math.max(lengthOf(value) - gap, lengthOf(value) / 2),
              lengthOf(total),
            ]}
            transform={`rotate(${(360 * sumBy(parts.slice(0, n), 'value')) / total})`}
          />
        ))}
      </G>
    </Svg>
  );
}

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

  const rows = parts.map(({ label, share, value, ...emblem }) => (
    <Row
      key={label}
      crowded={false}
      emblem={emblem}
      title={label}
      subtitle={share}
      figure={format(value)}
    />
  ));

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
            <Figure description={description}>
              <View style={tw`items-center`}>
                <Ring parts={parts} total={total} />
              </View>
            </Figure>
          </Card>
        )}
        {rows.slice(0, ROWS_IN_VIEW)}
        <BelowTheFold>{rows.slice(ROWS_IN_VIEW)}</BelowTheFold>
      </Rows>
    </Section>
  );
}
