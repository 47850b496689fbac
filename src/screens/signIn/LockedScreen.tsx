import { isRefusal } from '../../../domain/core/refusal';
import { IDLE_LOCK } from '../../../domain/signIn/policy';
import { MINUTE } from '../../../domain/time/clock';
import { OfflineNote, Problem, Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { LostKeyNote } from '../../components/signIn/LostKeyNote';
import { SignOutButton } from '../../components/signIn/SignOutButton';
import { UnsentMessages } from '../../components/support/UnsentMessages';
import { Button } from '../../components/ui';
import { useBiometricsLabel } from '../../hooks/useBiometrics';
import { useOnline } from '../../hooks/useOnline';
import { useBeginUnlock, useUnlockByBiometrics } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function LockedScreen({ navigation }: ScreenProps<'Locked'>) {
  const isOnline = useOnline();
  const biometrics = useBiometricsLabel();
  const unlock = useUnlockByBiometrics();
  const byPassword = useBeginUnlock();

  function tryBiometrics() {
    byPassword.reset();
    unlock.mutate();
  }

  function tryPassword() {
    unlock.reset();
    byPassword.mutate(undefined, {
      onSuccess: next =>
        'email' in next
          ? navigation.navigate('UnlockPassword', next)
          : navigation.navigate('UnlockCode', next),
    });
  }

  return (
    <Screen
      white
      title=""
      footer={
        <>
          <Button
            kind="link"
            icon="block"
            label="Stop payments"
            onPress={() => navigation.navigate('StopPayments')}
          />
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
      <UnsentMessages />
      <LostKeyNote next="Unlock without them, then turn them on again in Security." />
      <OfflineNote
        text={biometrics ? "Unlock to see what's saved on this phone." : 'Connect to unlock.'}
      />
      {(isOnline || isRefusal(unlock.error)) && (
        <Problem error={unlock.error ?? byPassword.error} />
      )}
      {!!biometrics && (
        <Button
          label={`Unlock with ${biometrics}`}
          icon="lock-open"
          busy={unlock.isPending}
          onPress={tryBiometrics}
        />
      )}
      <Button
        kind={biometrics ? 'outline' : 'primary'}
        label={biometrics ? 'Unlock another way' : 'Unlock'}
        icon={biometrics ? 'password' : 'lock-open'}
        busy={byPassword.isPending}
        disabled={!isOnline}
        onPress={tryPassword}
      />
    </Screen>
  );
}
