import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import { useState } from 'react';
import { View } from 'react-native';
import {
  daysBetween,
  firstDayOf,
  type IsoDate,
  type IsoMonth,
  lastDayOf,
  monthOf,
  plusDays,
  weekdayOf,
} from '../../../domain/time/calendar';
import { formatDate } from '../../../domain/time/format';
import { useTheme } from '../../theme';
import { MonthStepper } from './MonthStepper';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The whole weeks, Monday to Sunday, that a month touches. */
function weeksOf(month: IsoMonth): IsoDate[][] {
  const monday = plusDays(firstDayOf(month), -weekdayOf(firstDayOf(month)));
  const weeks = Math.floor(daysBetween(monday, lastDayOf(month)) / 7) + 1;
  return chunk(
    range(weeks * 7).map(day => plusDays(monday, day)),
    7,
  );
}

function Weekdays() {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row`}>
      {[...'MTWTFSS'].map((initial, n) => (
        <Text key={n} variant="captionStrong" color="secondary" centred style={tw`flex-1`}>
          {initial}
        </Text>
      ))}
    </View>
  );
}

interface DayProps {
  date: IsoDate;
  isChosen: boolean;
  disabled: boolean;
  onPress(): void;
}

function Day({ date, isChosen, disabled, onPress }: DayProps) {
  // The size is capped, because at the largest text a week's seven numbers would run together.
  const size = useTheme().isLargeText ? 'caption' : 'small';
  return (
    <Tappable
      role="radio"
      aria-label={formatDate(date)}
      aria-checked={isChosen}
      disabled={disabled}
      classes={`min-w-0 flex-1 items-center justify-center rounded-control ${isChosen ? 'bg-green' : ''}`}
      onPress={onPress}
    >
      <Text
        variant={disabled ? size : `${size}Strong`}
        color={isChosen ? 'card' : disabled ? 'secondary' : 'ink'}
      >
        {Number(date.slice(-2))}
      </Text>
    </Tappable>
  );
}

export interface DayPickerProps {
  value: IsoDate | undefined;
  earliest?: IsoDate;
  latest: IsoDate;
  onChange(date: IsoDate): void;
}

/** A calendar, a month at a time. */
export function DayPicker({ value, earliest = '2000-01-01', latest, onChange }: DayPickerProps) {
  const { tw } = useTheme();
  const [month, setMonth] = useState(monthOf(value ?? latest));
  return (
    <View>
      <MonthStepper
        month={month}
        allows={other => other >= monthOf(earliest) && other <= monthOf(latest)}
        onChange={setMonth}
      />
      <Weekdays />
      {weeksOf(month).map(week => (
        <View key={week[0]} style={tw`flex-row`}>
          {week.map(date =>
            monthOf(date) === month ? (
              <Day
                key={date}
                date={date}
                isChosen={date === value}
                disabled={date < earliest || date > latest}
                onPress={() => onChange(date)}
              />
            ) : (
              <View key={date} style={tw`flex-1`} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
