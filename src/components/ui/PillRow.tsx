import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../theme';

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
