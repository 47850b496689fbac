import { View } from 'react-native';
import { freeUntilOn } from '../../../domain/fees/schedule';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate, formatDayAndMonth } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import { Card, Detail, Row, Section } from '../ui';

const EXEMPTIONS = { waived: 'Waived', frozen: 'Free if frozen' };

export function ComingFees({
  current: { account, comingFees, nextYearPence },
}: {
  current: CurrentAccount;
}) {
  const { tw, isLargeText } = useTheme();
  const freeUntil = freeUntilOn(account, useToday());
  if (comingFees.length === 0) return null;
  const steps = [
    ...(freeUntil ? [{ title: formatDate(freeUntil), subtitle: 'Last fee-free day' }] : []),
    ...comingFees.map(({ from, to, amountPence, excuse: exemption }) => ({
      title: formatDate(to),
      subtitle: `For ${formatDayAndMonth(from)} to ${formatDayAndMonth(to)}`,
      figure: exemption ? EXEMPTIONS[exemption] : formatPence(amountPence),
    })),
  ];

  return (
    <Section title="Coming up">
      <Card classes={isLargeText ? 'gap-8' : 'gap-3'}>
        {steps.map((step, n) => (
          <View key={step.title} accessible style={tw`flex-row items-center gap-3`}>
            {!isLargeText && (
              <View
                style={tw`size-3 rounded-full ${n === 0 ? 'bg-green' : 'border-2 border-field'}`}
              />
            )}
            <View style={tw`flex-1`}>
              <Row bare {...step} />
            </View>
          </View>
        ))}
        <View style={tw`pt-3 border-t border-line`}>
          <Detail
            label={
              account.status === 'frozen' ? 'Next 12 months, if still frozen' : 'Next 12 months'
            }
            value={formatPence(nextYearPence)}
          />
        </View>
      </Card>
    </Section>
  );
}
