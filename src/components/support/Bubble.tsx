import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { hasWords, type SubjectCard } from '../../../domain/support/messages';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import { SubjectRow } from './SubjectRow';

const VOICES = {
  customer: { side: 'items-end', box: 'bg-green rounded-br-none', color: 'card' },
  agent: { side: 'items-start', box: 'bg-card border border-line rounded-bl-none', color: 'ink' },
  automatic: { side: 'items-start', box: 'bg-violet-tint', color: 'ink' },
} as const;

interface BubbleProps {
  voice: keyof typeof VOICES;
  body: string;
  about: SubjectCard | null;
  attachment: ReactNode;
}

/** One message. Its children are the line beneath it. */
export function Bubble({
  voice,
  body,
  about,
  attachment,
  children,
}: PropsWithChildren<BubbleProps>) {
  const { tw, isLargeText } = useTheme();
  const { side, box, color } = VOICES[voice];
  const width = `${about || attachment ? 'w' : 'max-w'}-${isLargeText ? 'full' : '[90%]'}`;
  return (
    <View testID="message" style={tw`${side} gap-1 py-1.5`}>
      <View style={tw`${width} gap-2 p-3 rounded-card ${box}`}>
        {about && <SubjectRow card={about} />}
        {attachment}
        {hasWords(body) && (
          <Text color={color} selectable>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
