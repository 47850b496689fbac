import { View } from 'react-native';
import { initialsOf } from '../../../domain/text/words';
import { useTheme } from '../../theme';
import { Text } from './Text';

/** A name's initials. At large text it gives its room to the name itself. */
export function Avatar({ name }: { name: string }) {
  const { tw, isLargeText } = useTheme();
  if (isLargeText) return null;
  return (
    <View aria-hidden style={tw`size-12 rounded-full bg-title items-center justify-center`}>
      <Text variant="strong" color="card">
        {initialsOf(name)}
      </Text>
    </View>
  );
}
