import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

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

/** A radio button, tick box or switch, where the whole card is the target. */
export function Choice({ role, label, description, checked, disabled, onPress }: ChoiceProps) {
  const { tw } = useTheme();
  const { on, off, size } = MARKS[role];
  const look =
    role === 'switch'
      ? 'flex-row-reverse rounded-card bg-card border-line py-2'
      : `flex-row rounded-control py-3 ${checked ? 'bg-selected border-green' : 'bg-card border-field'}`;
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      classes={`${look} items-center gap-3 px-4 border`}
    >
      <Icon
        name={checked ? on : off}
        size={size}
        color={checked && !disabled ? 'green' : 'secondary'}
      />
      <View style={tw`flex-1`}>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
