import { memo } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch } from '../../store';
import { outboxRetried, type Outgoing, outgoingRemoved } from '../../store/supportSlice';
import { useTheme } from '../../theme';
import { Picture } from '../photos/Picture';
import { Button, Icon, Text } from '../ui';
import { Bubble } from './Bubble';

interface OutgoingProps {
  outgoing: Outgoing;
  /** A message in front of it has not gone. */
  isHeldUp: boolean;
}

function waitingFor({ outgoing, isHeldUp }: OutgoingProps, isOnline: boolean) {
  if (outgoing.seq !== null) return undefined;
  if (!isOnline) return 'Waiting for a connection';
  return isHeldUp ? 'Waiting for the message above' : outgoing.trouble?.text;
}

function Progress(props: OutgoingProps) {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const waiting = waitingFor(props, useOnline());
  const { id, seq, trouble } = props.outgoing;
  const failure = trouble?.failed ? `Not sent. ${trouble.text}` : null;
  useAnnouncement(failure);

  if (failure) {
    return (
      <>
        <Text role="alert" variant="captionStrong" color="red" style={tw`text-right`}>
          {failure}
        </Text>
        <View style={tw`flex-row flex-wrap justify-end`}>
          <Button
            label="Delete"
            icon="delete-outline"
            kind="link"
            onPress={() => dispatch(outgoingRemoved([id]))}
          />
          <Button
            label="Retry"
            icon="refresh"
            kind="link"
            onPress={() => dispatch(outboxRetried())}
          />
        </View>
      </>
    );
  }
  return (
    <View style={tw`flex-row items-center gap-1 max-w-full`}>
      {!!waiting && <Icon name="schedule" color="amber" size={14} />}
      <Text variant="caption" color={waiting ? 'amber' : 'secondary'} style={tw`shrink`}>
        {waiting ?? (seq === null ? 'Sending' : 'Sent')}
      </Text>
    </View>
  );
}

export const OutgoingBubble = memo(function OutgoingBubble(props: OutgoingProps) {
  const { body, about, photoUri } = props.outgoing;
  const photo = photoUri !== null && <Picture uri={photoUri} label="Your photo" />;
  return (
    <Bubble voice="customer" body={body} about={about} photo={photo}>
      <Progress {...props} />
    </Bubble>
  );
});
