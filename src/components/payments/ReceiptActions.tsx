import { useNavigation } from '@react-navigation/native';
import { isActive } from '../../../domain/accounts/status';
import type { Payment } from '../../../domain/payments/model';
import { receiptText } from '../../../domain/payments/wording';
import { useHome } from '../../hooks/useHome';
import { useShareText } from '../../hooks/useSharing';
import { Callout, Row, Rows } from '../ui';

export function ReceiptActions({ payment }: { payment: Payment }) {
  const { accountId, payee } = payment;
  const navigation = useNavigation();
  const { businessName = null, current, savings } = useHome().data ?? {};
  const source = [current, savings].find(each => each?.account.id === accountId);
  const share = useShareText('Payment receipt');
  return (
    <>
      <Rows>
        <Row
          emblem={{ icon: 'ios-share', tone: 'blue' }}
          title="Share receipt"
          singleTap
          onPress={() => share.mutate(receiptText(payment, businessName))}
        />
        {source && isActive(source.account) && (
          <Row
            emblem={{ icon: 'replay', tone: 'green' }}
            title="Pay again"
            onPress={() => navigation.navigate('PayAmount', { accountId, payee, again: payment })}
          />
        )}
      </Rows>
      {share.isError && <Callout alert tone="red" text="We couldn't share that. Try again." />}
    </>
  );
}
