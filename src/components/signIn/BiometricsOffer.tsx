import { useIsFocused } from '@react-navigation/native';
import { useSensorLabel, useTurnOnBiometrics } from '../../hooks/useBiometrics';
import { useAppDispatch, useAppSelector } from '../../store';
import { offerAnswered } from '../../store/biometricsSlice';
import { OnlineAction } from '../payments/OnlineAction';
import { Button, Row, Sheet, Text } from '../ui';

function Offer() {
  const dispatch = useAppDispatch();
  const label = useSensorLabel();
  const turnOn = useTurnOnBiometrics();
  const decline = () => dispatch(offerAnswered());
  if (!label) return null;
  return (
    <Sheet
      title={`Use ${label}?`}
      onClose={decline}
      footer={
        <>
          <OnlineAction
            label={`Turn on ${label}`}
            icon="fingerprint"
            busy={turnOn.isPending}
            error={turnOn.error}
            onPress={() => turnOn.mutate(label)}
          />
          <Button kind="link" label="Not now" onPress={decline} />
        </>
      }
    >
      <Row
        bare
        emblem={{ icon: 'lock-open', tone: 'green' }}
        title="Unlock and pay in a moment"
        subtitle="Without it, unlocking takes your password and a texted code."
      />
      <Row
        bare
        emblem={{ icon: 'cloud-off', tone: 'blue' }}
        title="It also opens your account offline"
        subtitle="See your last balance and transactions with no signal."
      />
      <Text variant="small" color="secondary">
        Anyone whose face or fingerprint is saved on this phone could use your account. You can
        change this in More, under Security.
      </Text>
    </Sheet>
  );
}

/** Rises over Home once, straight after signing in, on a phone that has biometrics. */
export function BiometricsOffer() {
  const isOnOffer = useAppSelector(state => state.biometrics.isOnOffer);
  return useIsFocused() && isOnOffer ? <Offer /> : null;
}
