import { formatPence } from '../../../domain/money/format';
import { Screen } from '../../components/common';
import { ConfirmingCode } from '../../components/signIn/ConfirmingCode';
import { useConfirmPayment, useRequestPaymentCode } from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

export function PaymentCodeScreen({ route }: ScreenProps<'PaymentCode'>) {
  const { payment, sent } = route.params;
  const confirm = useConfirmPayment(payment);
  const requestCode = useRequestPaymentCode();
  return (
    <Screen white title="Confirm payment">
      <ConfirmingCode
        sent={sent}
        confirmLabel={`Pay ${formatPence(payment.amountPence)}`}
        onSubmit={confirm.mutateAsync}
        onRequest={password => requestCode.mutateAsync({ paymentId: payment.id, ...password })}
      />
    </Screen>
  );
}
