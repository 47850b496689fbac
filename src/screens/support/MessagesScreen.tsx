import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../components/common';
import { Composer } from '../../components/support/Composer';
import { ThreadList } from '../../components/support/ThreadList';
import { IconButton } from '../../components/ui';
import { useThread } from '../../hooks/useSupport';
import { useAppDispatch } from '../../store';
import { draftLeft } from '../../store/supportSlice';
import type { ScreenProps } from '../../types/navigation';

function ShareButton() {
  const navigation = useNavigation();
  if (!useThread().data?.messages.length) return null;
  return (
    <IconButton
      icon="share"
      label="Share this conversation"
      color="secondary"
      onPress={() => navigation.navigate('Conversation', {})}
    />
  );
}

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>) {
  const dispatch = useAppDispatch();
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(draftLeft())),
    [navigation, dispatch],
  );
  return (
    <Screen isHelp title="Messages" action={<ShareButton />} scrolls={false} footer={<Composer />}>
      <ThreadList />
    </Screen>
  );
}
