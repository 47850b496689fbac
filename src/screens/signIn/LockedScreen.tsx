import { IDLE_LOCK } from '../../../domain/signIn/policy';
import { MINUTE } from '../../../domain/time/clock';
import { OfflineNote, Problem, Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { SignOutButton } from '../../components/signIn/SignOutButton';
import { Button } from '../../components/ui';
import { useOnline } from '../../hooks/useOnline';
import { useRequestUnlockCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function LockedScreen({ navigation }: ScreenProps<'Locked'>) {
  const isOnline = useOnline();
  const requestCode = useRequestUnlockCode();
  return (
    <Screen
      white
      title=""
      footer={
        <>
          <Button
            kind="link"
            icon="help-outline"
            label="Help and branches"
            onPress={() => navigation.navigate('Help')}
          />
          <SignOutButton kind="link" />
        </>
      }
    >
      <Greeting
        title="Coppice is locked"
        text={`It locks after ${IDLE_LOCK / MINUTE} minutes without use. Unlock it to carry on where you were.`}
      />
      {isOnline ? (
        <Problem error={requestCode.error} />
      ) : (
        <OfflineNote text="Connect to get a code." />
      )}
      <Button
        label="Text me a code"
        icon="sms"
        busy={requestCode.isPending}
        disabled={!isOnline}
        onPress={() =>
          requestCode.mutate({}, { onSuccess: sent => navigation.navigate('UnlockCode', sent) })
        }
      />
    </Screen>
  );
}
