import { OfflineNote, Placeholder, Problem, Screen } from '../../components/common';
import { LostKeyNote } from '../../components/signIn/LostKeyNote';
import { Callout, Choice, Spinner } from '../../components/ui';
import {
  useBiometricsLabel,
  useSensorLabel,
  useTurnOffBiometrics,
  useTurnOnBiometrics,
} from '../../hooks/useBiometrics';
import { useOnline } from '../../hooks/useOnline';

export function BiometricsScreen() {
  const isOnline = useOnline();
  const inUse = useBiometricsLabel();
  const onOffer = useSensorLabel();
  const turnOn = useTurnOnBiometrics();
  const turnOff = useTurnOffBiometrics();
  const label = inUse ?? onOffer;
  const action = inUse ? turnOff : turnOn;

  return (
    <Screen title="Biometrics">
      {label === null && (
        <Placeholder
          icon="fingerprint"
          title="Not set up on this phone"
          text="Add a face or fingerprint in your phone's settings, and allow Coppice to use it. Until then, unlocking takes your password and a texted code."
        />
      )}
      {!!label && (
        <>
          <OfflineNote text="Connect to change this." />
          <LostKeyNote next="Check that they're all yours before you turn this on again." />
          <Choice
            role="switch"
            label={`Use ${label}`}
            description="Unlock Coppice, offline too, and confirm payments without a code."
            checked={inUse !== null}
            disabled={!isOnline || action.isPending}
            onPress={() => (inUse ? turnOff.mutate() : turnOn.mutate(label))}
          />
          <Problem error={action.error} />
          <Callout
            icon="info-outline"
            title="Only on a phone that's yours alone"
            text="Anyone whose face or fingerprint is saved on it could use your account. Turning this on takes your password and a texted code, and signing out turns it off."
          />
        </>
      )}
      {(label === undefined || action.isPending) && <Spinner large />}
    </Screen>
  );
}
