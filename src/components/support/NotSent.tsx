import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../store';
import { outboxRetried, outgoingRemoved } from '../../store/supportSlice';
import { useTheme } from '../../theme';
import { Button, Question, Text } from '../ui';

/** Why a message failed, and what can be done about it. */
export function NotSent({ id, why }: { id: string; why: string }) {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const failure = `Not sent. ${why}`;
  useAnnouncement(failure);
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
          onPress={() => setIsAsking(true)}
        />
        <Button
          label="Retry"
          icon="refresh"
          kind="link"
          onPress={() => dispatch(outboxRetried())}
        />
      </View>
      {isAsking && (
        <Question
          destructive
          title="Delete this message?"
          text="We'll stop trying to send it, and you can't get it back."
          confirmLabel="Delete message"
          cancelLabel="Keep it"
          onConfirm={() => dispatch(outgoingRemoved([id]))}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
