import sumBy from 'lodash-es/sumBy';
import type { MonthInsight } from '../../../domain/insights/model';
import { formatKg } from '../../../domain/transactions/carbon';
import { BelowTheFold } from '../../components/common';
import { CategoryShares } from '../../components/insights/CategoryShares';
import { MonthBars, type Series } from '../../components/insights/MonthBars';
import { MonthlyReport } from '../../components/insights/MonthlyReport';
import { Callout, FigureCard, Text } from '../../components/ui';

const kgIn = (month: MonthInsight) => sumBy(month.spending, 'carbonGrams') / 1000;

const FOOTPRINT: Series = {
  label: 'kg CO₂e',
  color: 'teal',
  heightOf: kgIn,
  wordsFor: month => formatKg(kgIn(month)),
};

export const CarbonScreen = () => (
  <MonthlyReport title="Carbon" what="your carbon estimate" icon="eco">
    {({ month, nearby }) => (
      <>
        <FigureCard label="Estimated footprint" figure={`${formatKg(kgIn(month))} CO₂e`} />
        <MonthBars title="Carbon by month" months={nearby} chosen={month} series={[FOOTPRINT]} />
        <CategoryShares
          title="Carbon by category"
          amounts={month.spending.map(({ category, carbonGrams }) => ({
            category,
            value: carbonGrams / 1000,
          }))}
          format={formatKg}
          whenEmpty="Nothing that you spent in this month has a footprint."
        />
        <BelowTheFold>
          <Callout
            icon="info-outline"
            title="This is an estimate"
            text="We multiply what you spend by a UK average for its category, so it can't tell a greener supplier from any other. Payroll, tax and transfers count as nothing. CO₂e is all greenhouse gases, counted as carbon dioxide."
          />
          <Text variant="caption" color="secondary" centred>
            Source: Defra and the University of Leeds, spend-based emissions multipliers for 2023.
            Open Government Licence v3.0.
          </Text>
        </BelowTheFold>
      </>
    )}
  </MonthlyReport>
);
