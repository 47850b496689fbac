import { useBiometricsLabel } from '../../hooks/useBiometrics';
import { useOnline } from '../../hooks/useOnline';
import { OnlineAction } from '../payments/OnlineAction';
import { Button } from '../ui';

interface Attempt {
  isPending: boolean;
  error: unknown;
  reset(): void;
}

interface ProofButtonsProps {
  signing: Attempt;
  requestingCode: Attempt;
  onBiometrics(): void;
  onCode(): void;
}

/** Offers biometrics where they are on, and a texted code always. */
export function ProofButtons({ signing, requestingCode, onBiometrics, onCode }: ProofButtonsProps) {
  const isOnline = useOnline();
  const biometrics = useBiometricsLabel();

  const byCode = {
    label: 'Confirm with a code',
    busy: requestingCode.isPending,
    onPress() {
      signing.reset();
      onCode();
    },
  };

  function byBiometrics() {
    requestingCode.reset();
    onBiometrics();
  }

  if (!biometrics) return <OnlineAction {...byCode} icon="sms" error={requestingCode.error} />;
  return (
    <>
      <OnlineAction
        label={`Confirm with ${biometrics}`}
        icon="fingerprint"
        busy={signing.isPending}
        error={signing.error ?? requestingCode.error}
        onPress={byBiometrics}
      />
      <Button {...byCode} kind="link" disabled={!isOnline || signing.isPending} />
    </>
  );
}
