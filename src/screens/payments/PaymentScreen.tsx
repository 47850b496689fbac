import { formatPence } from '../../../domain/money/format';
import type { Payment } from '../../../domain/payments/model';
import {
  PAYMENT_STATUS_LABELS,
  paymentCard,
  paymentDetails,
} from '../../../domain/payments/wording';
import { postingId } from '../../../domain/transactions/model';
import { DisputeRows } from '../../components/cases/DisputeRows';
import { Loaded, OfflineNote, Placeholder, Receipt, Screen } from '../../components/common';
import { STATUS_EMBLEMS } from '../../components/payments/paymentLook';
import { ReceiptActions } from '../../components/payments/ReceiptActions';
import { AskAbout } from '../../components/support/AskAbout';
import { Button, Callout, DetailCard, Rows, Spinner } from '../../components/ui';
import { useReceipt } from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

const MEANINGS: Record<Payment['status'], string | null> = {
  awaiting_confirmation: "This payment wasn't confirmed, so nothing left your account.",
  submitted: "We've set the money aside, and we'll tell you when their bank has it.",
  completed: null,
  rejected:
    "The money and any fee are back in your account, and it doesn't count towards your daily limit.",
};

function Particulars({ payment }: { payment: Payment }) {
  const { status, rejectReason } = payment;
  const emblem = STATUS_EMBLEMS[status];
  const meaning = MEANINGS[status];
  return (
    <>
      <Receipt
        emblem={emblem}
        status={{ label: PAYMENT_STATUS_LABELS[status], tone: emblem.tone }}
        amount={formatPence(payment.amountPence)}
        title={payment.payee.name}
      />
      {meaning !== null && (
        <Callout
          alert
          tone={status === 'rejected' ? 'red' : 'blue'}
          title={rejectReason ?? undefined}
          text={meaning}
        />
      )}
      <DetailCard details={paymentDetails(payment)} />
      {status !== 'awaiting_confirmation' && <ReceiptActions payment={payment} />}
      {status !== 'awaiting_confirmation' && (
        <Rows>
          <DisputeRows
            transactionId={postingId(payment.accountId, {
              cause: 'payment',
              causeId: payment.id,
              leg: 'amount',
            })}
          />
        </Rows>
      )}
      <AskAbout kind="payment" id={payment.id} {...paymentCard(payment)} />
    </>
  );
}

const Checking = () => (
  <>
    <OfflineNote text="We'll check as soon as you connect." />
    <Placeholder
      icon="schedule"
      tone="amber"
      title="We're checking your payment"
      text="We didn't get an answer as you paid. It may have gone through, so don't make it again. If you leave, the answer will be on Home."
    >
      <Spinner large />
    </Placeholder>
  </>
);

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { isChecking, reading } = useReceipt(route.params.paymentId);
  const unsent = !isChecking && reading.data?.status === 'awaiting_confirmation' && reading.data;
  return (
    <Screen
      title="Payment"
      onRefresh={reading.retry}
      footer={
        unsent ? (
          <Button
            label="Try again"
            onPress={() =>
              navigation.replace('PayAmount', {
                accountId: unsent.accountId,
                payee: unsent.payee,
                again: unsent,
              })
            }
          />
        ) : (
          <Button label={isChecking ? 'Close' : 'Done'} onPress={navigation.goBack} />
        )
      }
    >
      {isChecking ? (
        <Checking />
      ) : (
        <Loaded reading={reading} what="this payment">
          {payment => <Particulars payment={payment} />}
        </Loaded>
      )}
    </Screen>
  );
}
