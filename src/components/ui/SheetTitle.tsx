import { View } from 'react-native';
import { useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SheetTitle({ title, onClose }: { title: string; onClose(): void }) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`flex-row items-center pl-4 pr-1`}>
      <Text
        role="heading"
        variant={isLargeText ? 'smallStrong' : 'heading'}
        color="title"
        style={tw`flex-1`}
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
    </View>
  );
}
