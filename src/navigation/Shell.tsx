import { StatusBar, View } from 'react-native';
import { useIdleLock } from '../hooks/useIdleLock';
import { useLiveData } from '../hooks/useLiveData';
import { useNoteActivity } from '../hooks/useRuntime';
import { RootNavigator } from './RootNavigator';
import { useTheme } from '../theme';
import { IdleWarning } from '../components/signIn/IdleWarning';

/** Work that goes on whichever screen is showing. It draws nothing, so its updates cost little. */
function Background() {
  useIdleLock();
  useLiveData();
  return null;
}

export function Shell() {
  const { tw } = useTheme();
  const noteActivity = useNoteActivity();
  return (
    <View style={tw`flex-1 bg-page`} onTouchStart={noteActivity}>
      <StatusBar barStyle="dark-content" />
      <RootNavigator />
      <IdleWarning />
      <Background />
    </View>
  );
}
