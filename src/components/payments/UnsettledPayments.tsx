import { useNavigation } from '@react-navigation/native';
import { useAttempts } from '../../hooks/usePayments';
import { Row } from '../ui';
import { STATUS_EMBLEMS } from './paymentLook';

const STAGES = {
  checking: {
    title: "We're checking a payment",
    subtitle: "It may have gone through, so don't make it again.",
    emblem: STATUS_EMBLEMS.submitted,
  },
  sent: {
    title: 'Your payment was confirmed',
    subtitle: 'See its receipt.',
    emblem: STATUS_EMBLEMS.completed,
  },
  notSent: {
    title: "Your payment wasn't sent",
    subtitle: 'Nothing left your account.',
    emblem: STATUS_EMBLEMS.awaiting_confirmation,
  },
};

/** A row for each confirmation that was cut off, until the customer has seen how it ended. */
export function UnsettledPayments() {
  const navigation = useNavigation();
  return useAttempts().map(
    ({ idempotencyKey, paymentId, stage }) =>
      stage !== 'sending' && (
        <Row
          key={idempotencyKey}
          {...STAGES[stage]}
          onPress={() => navigation.navigate('Payment', { paymentId })}
        />
      ),
  );
}
