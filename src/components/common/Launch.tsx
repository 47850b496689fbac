import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import { Mark } from './Mark';

/** Carries on from the phone's launch screen while saved state is read. */
export function Launch({ failed }: { failed: boolean }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 items-center justify-center gap-4 p-6 bg-card`}>
      <Mark size={96} />
      {failed && (
        <Text role="alert" centred>
          Coppice couldn't read its saved data. Check that your phone has free space, then open it
          again.
        </Text>
      )}
    </View>
  );
}
