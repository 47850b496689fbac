import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { Tone } from '../../theme/tones';
import { type IconName, IconTile, Text } from '../ui';

interface PlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** An empty, failed or finished state: a disc, a title, a line, and at most one action. */
export function Placeholder({
  icon,
  tone = 'grey',
  title,
  text,
  children,
}: PropsWithChildren<PlaceholderProps>) {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-3 px-2 py-6`}>
      <IconTile icon={icon} tone={tone} shape="disc" />
      <Text role="heading" variant="heading" color="title" centred>
        {title}
      </Text>
      <Text color="secondary" centred>
        {text}
      </Text>
      {children}
    </View>
  );
}
