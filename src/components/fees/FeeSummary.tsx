import { View } from 'react-native';
import { freeUntilOn } from '../../../domain/fees/schedule';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { daysBetween, type IsoDate } from '../../../domain/time/calendar';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import { Card, Detail, type Status, StatusPill, Text } from '../ui';
import { nextFeeLine, whyFeeApplies } from './feeWords';

const Headline = ({ status, figure, text }: { status: Status; figure: string; text: string }) => (
  <>
    <StatusPill {...status} />
    <Text variant="display">{figure}</Text>
    <Text variant="small" color="secondary">
      {text}
    </Text>
  </>
);

function FreePeriod({ current, lastDay }: { current: CurrentAccount; lastDay: IsoDate }) {
  const { tw } = useTheme();
  const { openedAt } = current.account;
  const left = daysBetween(useToday(), lastDay);
  const percentUsed = Math.round(100 - (100 * left) / daysBetween(openedAt, lastDay));
  return (
    <Card lead>
      <Headline
        status={{ label: 'Fee-free', tone: 'green' }}
        figure={['Last free day', '1 day left'][left] ?? `${left} days left`}
        text={`No monthly fee until ${formatDate(lastDay)}. ${nextFeeLine(current)}. Other charges apply.`}
      />
      <View aria-hidden style={tw`h-2 my-1 rounded-full bg-line`}>
        <View style={[tw`h-2 min-w-2 rounded-full bg-green`, { width: `${percentUsed}%` }]} />
      </View>
      <Detail
        label={`Opened ${formatDate(openedAt)}`}
        value={`${formatPence(current.savedPence)} saved so far`}
      />
    </Card>
  );
}

export function FeeSummary({ current }: { current: CurrentAccount }) {
  const { account, savedPence } = current;
  const freeUntil = freeUntilOn(account, useToday());
  if (current.priceSteps.length === 0) {
    return (
      <Card lead>
        <Headline
          status={{ label: account.status === 'closed' ? 'Closed' : 'Closing', tone: 'grey' }}
          figure="No more fees"
          text="No monthly fee is to come, and an unfinished month is free."
        />
      </Card>
    );
  }
  if (freeUntil) return <FreePeriod current={current} lastDay={freeUntil} />;
  return (
    <Card lead>
      <Headline
        status={{ label: 'Monthly fee', tone: 'blue' }}
        figure={`${formatPence(account.monthlyFeePence)} a month`}
        text={`${nextFeeLine(current)}. ${whyFeeApplies(account)}`}
      />
      {savedPence > 0 && <Detail label="Saved in your free year" value={formatPence(savedPence)} />}
    </Card>
  );
}
