import { formatPence } from '../../../domain/money/format';
import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useConfirmPayment, useRequestPaymentCode } from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

export function PaymentCodeScreen({ route }: ScreenProps<'PaymentCode'>) {
  const { payment, sent } = route.params;
  const confirm = useConfirmPayment(payment);
  const resend = useRequestPaymentCode();
  return (
    <Screen white title="Confirm payment">
      <CodeForm
        sent={sent}
        confirmLabel={`Pay ${formatPence(payment.amountPence)}`}
        onSubmit={confirm.mutateAsync}
        onResend={() => resend.mutateAsync({ paymentId: payment.id })}
      />
    </Screen>
  );
}
