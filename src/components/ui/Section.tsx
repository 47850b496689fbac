import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 pt-2`}>
      <Text role="heading" variant="label" color="label">
        {title}
      </Text>
      {children}
    </View>
  );
}
