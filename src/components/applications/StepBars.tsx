import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { Text } from '../ui';

export function StepBars({ index, count, title }: { index: number; count: number; title: string }) {
  const { tw } = useTheme();
  const place = `Step ${index + 1} of ${count}`;
  useAnnouncement(`${place}. ${title}`);
  return (
    <View style={tw`gap-1`}>
      <View aria-hidden style={tw`flex-row gap-1 pb-1`}>
        {Array.from({ length: count }, (_, bar) => (
          <View
            key={bar}
            style={tw`flex-1 h-1 rounded-full ${bar <= index ? 'bg-green' : 'bg-line'}`}
          />
        ))}
      </View>
      <Text variant="smallMedium" color="secondary">
        {place}
      </Text>
      <Text role="heading" variant="title" color="title">
        {title}
      </Text>
    </View>
  );
}
