import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../store';
import { selectIsLocked, selectIsUnlocked } from '../../store/sessionSlice';
import { Button } from '../ui';

/** Opens the thread, or the way in for someone who is locked out of it or signed out. */
export function MessageUsButton({ label = 'Message us' }: { label?: string }) {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const isLocked = useAppSelector(selectIsLocked);
  if (isUnlocked) return <Button label={label} onPress={() => navigation.navigate('Messages')} />;

  function leaveHelp() {
    // Help also exists after sign-in, where it would be left standing in place of Home.
    navigation.dispatch(StackActions.popToTop());
    if (!isLocked) navigation.navigate('SignIn');
  }

  return <Button label={`${isLocked ? 'Unlock' : 'Sign in'} to message us`} onPress={leaveHelp} />;
}
