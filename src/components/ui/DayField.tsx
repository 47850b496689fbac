import { useState } from 'react';
import { View } from 'react-native';
import type { IsoDate } from '../../../domain/time/calendar';
import { formatDate } from '../../../domain/time/format';
import { useTheme } from '../../theme';
import { DayPicker, type DayPickerProps } from './DayPicker';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface DayFieldProps extends DayPickerProps {
  label: string;
  onChange(date: IsoDate | undefined): void;
}

/** An optional date, chosen on a calendar that opens beneath it. */
export function DayField({ label, value, onChange, ...limits }: DayFieldProps) {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? formatDate(value) : 'Any date';

  function choose(date?: IsoDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label}>
      <View style={tw`${inputBox(undefined, isOpen)} flex-row items-center`}>
        <Tappable
          aria-label={`${label}: ${shown}`}
          aria-expanded={isOpen}
          classes="flex-1 flex-row items-center gap-2 px-3 rounded-control"
          onPress={() => setIsOpen(!isOpen)}
        >
          <Icon name="event" color="secondary" size={22} />
          <Text color={value ? 'ink' : 'secondary'} style={tw`shrink`}>
            {shown}
          </Text>
        </Tappable>
        {!!value && (
          <IconButton icon="close" label={`Clear ${label}`} color="secondary" onPress={choose} />
        )}
      </View>
      {isOpen && <DayPicker value={value} onChange={choose} {...limits} />}
    </Field>
  );
}

export interface DateRange {
  from?: IsoDate;
  to?: IsoDate;
}

interface DateRangeFieldsProps<Value> {
  value: Value;
  latest: IsoDate;
  onChange(value: Value): void;
}

/** From and To, which can't be put in the wrong order. */
export function DateRangeFields<Value extends DateRange>({
  value,
  latest,
  onChange,
}: DateRangeFieldsProps<Value>) {
  return (
    <>
      <DayField
        label="From"
        value={value.from}
        latest={value.to ?? latest}
        onChange={from => onChange({ ...value, from })}
      />
      <DayField
        label="To"
        value={value.to}
        earliest={value.from}
        latest={latest}
        onChange={to => onChange({ ...value, to })}
      />
    </>
  );
}
