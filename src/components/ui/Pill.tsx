import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress(): void;
}

/** Left beside the widest pill, so that the edge of the next one shows. */
const MARGINS = 56;

/** A filter chip. */
export function Pill({ role, label, checked, onPress }: PillProps) {
  const { tw } = useTheme();
  const widest = Math.round(useWindowDimensions().width) - MARGINS;
  const look = checked ? 'bg-selected border-green' : 'bg-card border-field';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      classes={`${look} flex-row items-center justify-center gap-1 max-w-[${widest}px] px-4 py-0.5 border rounded-sheet`}
    >
      {checked && <Icon name="check" color="green" size={18} />}
      <Text variant="smallMedium" color={checked ? 'green' : 'ink'} style={tw`shrink`}>
        {label}
      </Text>
    </Tappable>
  );
}
