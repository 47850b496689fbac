import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import { Mark } from './Mark';

/** Carries on from the phone's launch screen while saved state is read. */
export function Launch({ problem }: { problem?: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 items-center justify-center gap-4 p-6 bg-card`}>
      <Mark size={96} />
      {!!problem && (
        <Text role="alert" centred>
          {problem}
        </Text>
      )}
    </View>
  );
}
