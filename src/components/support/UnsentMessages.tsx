import { useNavigation } from '@react-navigation/native';
import { useOnline } from '../../hooks/useOnline';
import { howToSend, waitingTitle } from '../../services/unsentAlertService';
import { useAppSelector } from '../../store';
import { selectIsLocked } from '../../store/sessionSlice';
import { selectHasFailed, selectUnsentCount } from '../../store/supportSlice';
import { Button, Callout } from '../ui';

/** Says that messages are still on this phone, and what will send them. */
export function UnsentMessages({ hasLink = false }: { hasLink?: boolean }) {
  const navigation = useNavigation();
  const unsent = useAppSelector(selectUnsentCount);
  const hasFailed = useAppSelector(selectHasFailed);
  const isLocked = useAppSelector(selectIsLocked);
  const isOnline = useOnline();
  if (unsent === 0) return null;

  const link = hasLink && (
    <Button
      label="Open your messages"
      kind="outline"
      onPress={() => navigation.navigate('Messages')}
    />
  );
  return hasFailed && isOnline && !isLocked ? (
    <Callout
      tone="red"
      icon="error-outline"
      text="A message of yours wasn't sent. Open your messages to try again."
    >
      {link}
    </Callout>
  ) : (
    <Callout
      tone="amber"
      icon="schedule-send"
      title={waitingTitle(unsent)}
      text={howToSend(unsent, { isLocked, isOnline })}
    >
      {link}
    </Callout>
  );
}
