import { StackActions, useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { postingId, type Transaction } from '../../../domain/transactions/model';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { useRefundOf } from '../../hooks/useFees';
import { useHome } from '../../hooks/useHome';
import { Callout, Row } from '../ui';
import { whyCharged } from './feeWords';

/** Pushes, so that Back returns to the transaction that the customer came from. */
function useOpenLinked() {
  const navigation = useNavigation();
  return (transactionId: string) =>
    navigation.dispatch(StackActions.push('Transaction', { transactionId }));
}

function WhyCharged({ charge }: { charge: Transaction }) {
  const current = useHome().data?.current;
  const refund = useRefundOf(charge.id);
  const open = useOpenLinked();
  return (
    <>
      {refund && (
        <Row
          emblem={{ icon: 'undo', tone: 'green' }}
          title="We refunded this fee"
          subtitle={formatDate(ukDate(refund.postedAt))}
          onPress={() => open(refund.id)}
        />
      )}
      <Callout title="Why you paid this" text={whyCharged(charge, current)} />
    </>
  );
}

/**
 * Why a fee was charged, with a link between the fee and its refund. Draws nothing for other
 * entries.
 */
export function FeeExplanation({ transaction }: { transaction: Transaction }) {
  const open = useOpenLinked();
  if (transaction.leg === 'amount' || transaction.status !== 'posted') return null;
  if (transaction.leg === 'charge') return <WhyCharged charge={transaction} />;
  return (
    <Row
      emblem={CATEGORY_LOOKS.fees}
      title="See the fee that we refunded"
      onPress={() => open(postingId(transaction.accountId, { ...transaction, leg: 'charge' }))}
    />
  );
}
