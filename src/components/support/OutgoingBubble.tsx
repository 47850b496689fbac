import { memo } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import type { Outgoing } from '../../store/supportSlice';
import { useTheme } from '../../theme';
import { KeptPhoto } from '../photos/KeptPhoto';
import { Icon, Text } from '../ui';
import { Bubble } from './Bubble';
import { DocumentRow } from './DocumentRow';
import { NotSent } from './NotSent';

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
  const waiting = waitingFor(props, useOnline());
  const { id, seq, trouble } = props.outgoing;
  if (trouble?.failed) return <NotSent id={id} why={trouble.text} />;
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
  const { body, about, attachment } = props.outgoing;
  const file =
    attachment?.kind === 'pdf' ? (
      <DocumentRow {...attachment} />
    ) : (
      attachment && <KeptPhoto fileName={attachment.fileName} label="Your photo" />
    );
  return (
    <Bubble voice="customer" body={body} about={about} attachment={file}>
      <Progress {...props} />
    </Bubble>
  );
});
