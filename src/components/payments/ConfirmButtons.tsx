import { useNavigation } from '@react-navigation/native';
import type { Payment } from '../../../domain/payments/model';
import { useConfirmPayment } from '../../hooks/usePayments';
import { useFirstCode } from '../../hooks/useSignIn';
import { ProofButtons } from '../signIn/ProofButtons';

export function ConfirmButtons({ payment }: { payment: Payment }) {
  const navigation = useNavigation();
  const sign = useConfirmPayment(payment);
  const requestCode = useFirstCode('requestPaymentCode');
  return (
    <ProofButtons
      signing={sign}
      requestingCode={requestCode}
      onBiometrics={() => sign.mutate(null)}
      onCode={() =>
        requestCode.mutate(
          { paymentId: payment.id },
          { onSuccess: sent => navigation.navigate('PaymentCode', { payment, sent }) },
        )
      }
    />
  );
}
