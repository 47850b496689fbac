import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Rows } from './Card';
import { Field, type Labelled } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';

const MARKS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked', size: 24 },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank', size: 24 },
  switch: { on: 'toggle-on', off: 'toggle-off', size: 48 },
} as const;

interface ChoiceProps {
  role: keyof typeof MARKS;
  label: string;
  description?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A radio button, tick box or switch, where the whole row is the target. */
export function Choice({ label, description, checked, ...control }: ChoiceProps) {
  const { tw } = useTheme();
  const { on, off, size } = MARKS[control.role];
  const color = checked && !control.disabled ? 'green' : 'field';
  return (
    <Row
      {...control}
      aria-checked={checked}
      title={label}
      subtitle={description}
      trailing={
        <View style={tw`px-3`}>
          <Icon name={checked ? on : off} size={size} color={color} />
        </View>
      }
    />
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** A dropdown's search finds it by these too. */
  otherNames?: string[];
}

export interface PickerProps<Value> extends Labelled {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice from a short list, as a card of radio rows. */
export function RadioCards<Value>({ options, value, onChange, ...field }: PickerProps<Value>) {
  const { tw } = useTheme();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={tw`pt-1`}>
        <Rows>
          {options.map(option => (
            <Choice
              key={option.label}
              role="radio"
              label={option.label}
              description={option.description}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Rows>
      </View>
    </Field>
  );
}
