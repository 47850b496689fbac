import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** At the far end of the heading, such as "See all". */
  link?: { label: string; onPress(): void };
  classes?: string;
}

export function Section({
  title,
  link,
  classes = 'pt-1',
  children,
}: PropsWithChildren<SectionProps>) {
  const { tw } = useTheme();
  const heading = (
    <Text role="heading" variant="label" color="label" style={tw`shrink px-0.5`}>
      {title}
    </Text>
  );
  return (
    <View style={tw`gap-2 ${classes}`}>
      {link ? (
        <View style={tw`flex-row items-end justify-between`}>
          {heading}
          {/* The target reaches into the gaps above and below, so the heading stays by its card. */}
          <Tappable
            classes="-mt-4 -mb-2 -mr-2 px-2.5 pb-1.5 justify-end rounded-control"
            onPress={link.onPress}
          >
            <Text variant="smallStrong" color="green">
              {link.label}
            </Text>
          </Tappable>
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}
