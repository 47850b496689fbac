import { useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import {
  firstDayOf,
  type IsoDate,
  lastDayOf,
  monthOf,
  plusDays,
} from '../../../domain/time/calendar';
import { formatDate } from '../../../domain/time/format';
import { useTheme } from '../../theme';
import { MonthStepper } from './MonthStepper';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MONDAY = 1;
const CALENDAR_THEME = { weekVerticalMargin: 0 };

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

interface Marking {
  selected?: boolean;
  disabled?: boolean;
}

interface DayProps {
  date?: DateData;
  marking?: Marking;
  onPress?(date: DateData): void;
}

function Day({ date, marking, onPress }: DayProps) {
  // The size is capped, because at the largest text a week's seven numbers would run together.
  const size = useTheme().isLargeText ? 'caption' : 'small';
  if (!date) return null;
  const isChosen = !!marking?.selected;
  const disabled = marking?.disabled;
  return (
    <Tappable
      role="radio"
      aria-label={formatDate(date.dateString)}
      aria-checked={isChosen}
      disabled={disabled}
      classes={`min-w-0 w-full items-center justify-center rounded-control ${isChosen ? 'bg-green' : ''}`}
      onPress={() => onPress?.(date)}
    >
      <Text
        variant={disabled ? size : `${size}Strong`}
        color={isChosen ? 'card' : disabled ? 'secondary' : 'ink'}
      >
        {date.day}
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

/** A month at a time. The header and days are our own, so that they have roles and follow the theme. */
export function DayPicker({ value, earliest = '2000-01-01', latest, onChange }: DayPickerProps) {
  const { tw } = useTheme();
  const [month, setMonth] = useState(monthOf(value ?? latest));
  // The library's own limits never disable the phone's today, so every day is marked instead.
  const marks: Record<IsoDate, Marking> = {};
  for (let day = firstDayOf(month); day <= lastDayOf(month); day = plusDays(day, 1)) {
    marks[day] = { selected: day === value, disabled: day < earliest || day > latest };
  }
  return (
    <View>
      <MonthStepper
        month={month}
        allows={other => other >= monthOf(earliest) && other <= monthOf(latest)}
        onChange={setMonth}
      />
      <Calendar
        // Without a key, the library draws the old month again before the new one.
        key={month}
        initialDate={firstDayOf(month)}
        markedDates={marks}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        customHeader={Weekdays}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={tw`pl-0 pr-0`}
        onDayPress={day => onChange(day.dateString)}
      />
    </View>
  );
}
