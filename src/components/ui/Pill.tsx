import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress(): void;
}

/** A filter chip. */
export function Pill({ role, label, checked, onPress }: PillProps) {
  const look = checked ? 'bg-selected border-green' : 'bg-card border-field';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      classes={`${look} flex-row items-center justify-center gap-1 px-4 border rounded-full`}
    >
      {checked && <Icon name="check" color="green" size={18} />}
      <Text variant="smallMedium" color={checked ? 'green' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}
