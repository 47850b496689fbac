import { formatPence } from '../../../domain/money/format';
import { paymentDetails } from '../../../domain/payments/wording';
import { MINUTE } from '../../../domain/time/clock';
import { formatTime } from '../../../domain/time/format';
import { Receipt, Screen } from '../../components/common';
import { ConfirmButtons } from '../../components/payments/ConfirmButtons';
import { NameCheckNote } from '../../components/payments/NameCheckNote';
import { PAYEE_EMBLEMS } from '../../components/payments/paymentLook';
import { Button, Callout, DetailCard, Text } from '../../components/ui';
import { useNow } from '../../hooks/useBankTime';
import type { ScreenProps } from '../../types/navigation';

export function ReviewPaymentScreen({ navigation, route }: ScreenProps<'ReviewPayment'>) {
  const { payment } = route.params;
  const isQuote = payment.kind === 'international';
  // The review expires at the start of the minute that is shown, so the phone never offers what the
  // bank would refuse.
  const hasExpired = useNow() + MINUTE > payment.expiresAt;
  const expired = (
    <>
      <Callout
        alert
        tone="amber"
        icon="schedule"
        text={`This ${isQuote ? 'quote' : 'review'} has expired.`}
      />
      <Button
        label={isQuote ? 'Go back for a new quote' : 'Go back and review again'}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen
      title="Review payment"
      footer={hasExpired ? expired : <ConfirmButtons payment={payment} />}
    >
      <Receipt
        emblem={PAYEE_EMBLEMS[payment.kind]}
        status={{ label: "You're paying", tone: 'grey' }}
        amount={formatPence(payment.amountPence)}
        title={payment.payee.name}
      />
      {payment.isFirstToPayee && (
        <Callout
          tone="amber"
          icon="shield"
          title="Could this be a scam?"
          text="It's your first payment to them. If you're being rushed, or their details came in a message, call them on a number that you trust. We never ask you to move money."
        />
      )}
      <DetailCard details={paymentDetails(payment)} />
      {isQuote && (
        <Text variant="small" color="secondary">
          We'll hold this rate and fee until {formatTime(payment.expiresAt)}. Their bank may charge
          them for receiving it.
        </Text>
      )}
      <NameCheckNote payee={payment.payee} />
    </Screen>
  );
}
