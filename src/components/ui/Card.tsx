import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

export const CARD = 'bg-card border border-line rounded-card';

interface CardProps {
  /** A screen's first card, with the cropped pale disc. */
  lead?: boolean;
  classes?: string;
}

export function Card({ lead, classes = '', children }: PropsWithChildren<CardProps>) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`${CARD} overflow-hidden p-4 gap-2 ${classes}`}>
      {lead && !isLargeText && (
        <View style={tw`absolute -top-6 -right-6 size-24 rounded-full bg-selected`} />
      )}
      {children}
    </View>
  );
}
