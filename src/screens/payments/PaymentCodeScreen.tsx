import { formatPence } from '../../../domain/money/format';
import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useConfirmPayment, useRequestPaymentCode, useShowReceipt } from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

export function PaymentCodeScreen({ route }: ScreenProps<'PaymentCode'>) {
  const { payment, sent } = route.params;
  const confirm = useConfirmPayment();
  const resend = useRequestPaymentCode();
  const showReceipt = useShowReceipt(payment.id);
  return (
    <Screen white title="Confirm payment">
      <CodeForm
        sent={sent}
        confirmLabel={`Pay ${formatPence(payment.amountPence)}`}
        onSubmit={code =>
          confirm.mutateAsync({ payment, proof: { by: 'code', code } }).then(showReceipt)
        }
        onResend={() => resend.mutateAsync({ paymentId: payment.id })}
      />
    </Screen>
  );
}
