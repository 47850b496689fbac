import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  /** Ends in a cross, because it is shown only while it is checked. */
  removable?: boolean;
  onPress(): void;
}

/** A pill is this much narrower than the screen at least, so that the next one's edge shows. */
const MARGINS = 56;

/** A filter chip. */
export function Pill({ role, label, checked, removable, onPress }: PillProps) {
  const { tw } = useTheme();
  const widest = Math.round(useWindowDimensions().width) - MARGINS;
  const look = checked ? 'bg-green border-green' : 'bg-card border-field';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      pressedClasses={checked ? 'bg-green-pressed' : 'bg-selected'}
      classes={`${look} flex-row items-center justify-center gap-1 max-w-[${widest}px] px-4 py-0.5 border rounded-sheet`}
    >
      {checked && role === 'checkbox' && !removable && <Icon name="check" color="card" size={18} />}
      <Text variant="smallMedium" color={checked ? 'card' : 'ink'} style={tw`shrink`}>
        {label}
      </Text>
      {removable && <Icon name="close" color="card" size={18} />}
    </Tappable>
  );
}

interface PillRowProps {
  role: 'group' | 'radiogroup';
  label: string;
}

/** Pills that scroll sideways, out to the edges of the screen. */
export function PillRow({ role, label, children }: PropsWithChildren<PillRowProps>) {
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}
