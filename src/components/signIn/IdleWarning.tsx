import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IDLE_WARNING } from '../../../domain/signIn/policy';
import { SECOND } from '../../../domain/time/clock';
import { useIsAboutToLock } from '../../hooks/useIdleLock';
import { useNoteActivity } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** A banner, not a dialog: iOS won't show a second modal over an open sheet. */
export function IdleWarning() {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const noteActivity = useNoteActivity();
  if (!useIsAboutToLock()) return null;
  return (
    <View style={[tw`absolute inset-x-0 m-3 rounded-card bg-card shadow-lg`, { top }]}>
      <Callout
        alert
        tone="amber"
        title="Are you still there?"
        text={`To keep your account safe, Coppice locks in ${IDLE_WARNING / SECOND} seconds.`}
      >
        <Button label="Keep it open" onPress={noteActivity} />
      </Callout>
    </View>
  );
}
