import { StatusBar, View } from 'react-native';
import { IdleWarning } from '../components/signIn/IdleWarning';
import { useIdleLock } from '../hooks/useIdleLock';
import { useSettleInstructions } from '../hooks/useInstructions';
import { useLiveData } from '../hooks/useLiveData';
import { useNoticeAlerts } from '../hooks/useNoticeAlerts';
import { useOfflineHelp } from '../hooks/useOfflineHelp';
import { useNoteActivity } from '../hooks/useRuntime';
import { useEndAbandonedSessions } from '../hooks/useSignIn';
import { useResumeErrand } from '../hooks/useSignInFirst';
import { useSupportInBackground } from '../hooks/useSupportInBackground';
import { useTheme } from '../theme';
import { OfflineCopies } from './OfflineCopies';
import { RootNavigator } from './RootNavigator';

/** Work that goes on whichever screen is showing. It draws nothing, so its updates cost little. */
function Background() {
  useLiveData();
  useNoticeAlerts();
  useOfflineHelp();
  useSupportInBackground();
  useSettleInstructions();
  useEndAbandonedSessions();
  useResumeErrand();
  return null;
}

/** Apart from `Background`, because it runs again at nearly every tap. */
function IdleLock() {
  useIdleLock();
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
      <IdleLock />
      <Background />
      <OfflineCopies />
    </View>
  );
}
