import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Mark } from '../common';
import { Text } from '../ui';

export function Greeting({ title, text }: { title: string; text: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-2 py-4`}>
      <Mark size={64} />
      <Text role="heading" variant="title" color="title" centred style={tw`pt-2`}>
        {title}
      </Text>
      <Text color="secondary" centred>
        {text}
      </Text>
    </View>
  );
}
