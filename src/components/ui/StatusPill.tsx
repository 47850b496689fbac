import { View } from 'react-native';
import { useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';
import { Text } from './Text';

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: Status) {
  const { tw } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={tw`self-start max-w-full flex-row items-center gap-2 px-3 py-1 rounded-card bg-${tint}`}
    >
      <View style={tw`size-1.5 rounded-full bg-${color}`} />
      <Text variant="label" color={color} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
