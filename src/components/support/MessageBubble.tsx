import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { senderOf, type SupportMessage } from '../../../domain/support/messages';
import { formatTime } from '../../../domain/time/format';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Text } from '../ui';
import { Bubble } from './Bubble';
import { DocumentRow } from './DocumentRow';

interface MessageBubbleProps {
  message: SupportMessage;
  /** Whether an agent has seen it. */
  isRead: boolean;
}

export const MessageBubble = memo(function MessageBubble({ message, isRead }: MessageBubbleProps) {
  const navigation = useNavigation();
  const { fromAgent, agentName, body, about, photoKey, document } = message;
  const voice = fromAgent ? (agentName ? 'agent' : 'automatic') : 'customer';
  const time = formatTime(message.sentAt);
  const caption = fromAgent
    ? `${senderOf(message)} · ${time}`
    : `${time} · ${isRead ? 'Read' : 'Sent'}`;
  const photo = photoKey !== null && (
    <StoredPhoto
      mediaKey={photoKey}
      label="Your photo"
      onPress={() => navigation.navigate('SentPhoto', { photoKey })}
    />
  );
  const pdf = document && (
    <DocumentRow
      name={document.name}
      sizeBytes={document.sizeBytes}
      onPress={() =>
        navigation.navigate('SentDocument', { mediaKey: document.key, name: document.name })
      }
    />
  );
  return (
    <Bubble voice={voice} body={body} about={about} attachment={photo || pdf}>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </Bubble>
  );
});
