import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { SupportMessage } from '../../../domain/support/messages';
import { formatTime } from '../../../domain/time/format';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Text } from '../ui';
import { Bubble } from './Bubble';

interface MessageBubbleProps {
  message: SupportMessage;
  /** Whether an agent has seen it. */
  isRead: boolean;
}

export const MessageBubble = memo(function MessageBubble({ message, isRead }: MessageBubbleProps) {
  const navigation = useNavigation();
  const { fromAgent, agentName, body, about, photoKey } = message;
  const voice = fromAgent ? (agentName ? 'agent' : 'automatic') : 'customer';
  const time = formatTime(message.sentAt);
  const captions = {
    customer: `${time} · ${isRead ? 'Read' : 'Sent'}`,
    agent: `${agentName} at Coppice · ${time}`,
    automatic: `Automatic message · ${time}`,
  };
  const photo = photoKey !== null && (
    <StoredPhoto
      mediaKey={photoKey}
      label="Your photo"
      onPress={() => navigation.navigate('SentPhoto', { photoKey })}
    />
  );
  return (
    <Bubble voice={voice} body={body} about={about} photo={photo}>
      <Text variant="caption" color="secondary">
        {captions[voice]}
      </Text>
    </Bubble>
  );
});
