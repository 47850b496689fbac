import { useNavigation } from '@react-navigation/native';
import type { Payment } from '../../../domain/payments/model';
import { useBiometricsLabel } from '../../hooks/useBiometrics';
import { useOnline } from '../../hooks/useOnline';
import { useConfirmPayment, useRequestPaymentCode } from '../../hooks/usePayments';
import { Button } from '../ui';
import { OnlineAction } from './OnlineAction';

export function ConfirmButtons({ payment }: { payment: Payment }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const biometrics = useBiometricsLabel();
  const sign = useConfirmPayment(payment);
  const requestCode = useRequestPaymentCode();

  const byCode = {
    label: 'Confirm with a code',
    busy: requestCode.isPending,
    onPress() {
      sign.reset();
      requestCode.mutate(
        { paymentId: payment.id },
        { onSuccess: sent => navigation.navigate('PaymentCode', { payment, sent }) },
      );
    },
  };

  function byBiometrics() {
    requestCode.reset();
    sign.mutate(null);
  }

  if (!biometrics) return <OnlineAction {...byCode} icon="sms" error={requestCode.error} />;
  return (
    <>
      <OnlineAction
        label={`Confirm with ${biometrics}`}
        icon="fingerprint"
        busy={sign.isPending}
        error={sign.error ?? requestCode.error}
        onPress={byBiometrics}
      />
      <Button {...byCode} kind="link" disabled={!isOnline || sign.isPending} />
    </>
  );
}
