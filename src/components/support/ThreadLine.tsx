import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../ui';

/** A date between messages or, ruled in green, where the new ones start. */
export function ThreadLine({ label, ruled }: { label: string; ruled: boolean }) {
  const { tw } = useTheme();
  const rule = ruled && <View style={tw`grow h-px bg-green`} />;
  return (
    <View style={tw`flex-row items-center justify-center gap-2 py-2`}>
      {rule}
      <Text
        role="heading"
        variant="label"
        color={ruled ? 'green' : 'label'}
        centred
        style={tw`shrink`}
      >
        {label}
      </Text>
      {rule}
    </View>
  );
}
