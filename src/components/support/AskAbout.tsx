import { useNavigation } from '@react-navigation/native';
import type { SubjectCard } from '../../../domain/support/messages';
import { useAppDispatch } from '../../store';
import { draftChanged } from '../../store/supportSlice';
import { Button } from '../ui';

/**
 * Opens the thread with a subject card attached to the draft. Once sent, the card is worded by the
 * server.
 */
export function AskAbout({ kind, id, title, subtitle }: SubjectCard) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function ask() {
    dispatch(draftChanged({ about: { kind, id, title, subtitle } }));
    navigation.navigate('Messages', undefined, { pop: true });
  }

  return <Button label="Ask about this" icon="chat-bubble-outline" kind="outline" onPress={ask} />;
}
