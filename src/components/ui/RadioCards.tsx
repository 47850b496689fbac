import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Choice } from './Choice';
import { Field, type Labelled } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface PickerProps<Value> extends Labelled {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function RadioCards<Value>({ options, value, onChange, ...field }: PickerProps<Value>) {
  const { tw } = useTheme();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={tw`gap-2`}>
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
      </View>
    </Field>
  );
}
