import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../store';
import { selectIsLocked, selectIsUnlocked } from '../../store/sessionSlice';
import { Button } from '../ui';

/** Opens the thread or, for someone who is locked or signed out, the screen that lets them in. */
export function MessageUsButton({ label = 'Message us' }: { label?: string }) {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const isLocked = useAppSelector(selectIsLocked);
  if (isUnlocked) return <Button label={label} onPress={() => navigation.navigate('Messages')} />;

  function leaveHelp() {
    // Help is closed first. Its route also exists after sign-in, so it would stay on screen in
    // place of Home.
    navigation.dispatch(StackActions.popToTop());
    if (!isLocked) navigation.navigate('SignIn');
  }

  return <Button label={`${isLocked ? 'Unlock' : 'Sign in'} to message us`} onPress={leaveHelp} />;
}
