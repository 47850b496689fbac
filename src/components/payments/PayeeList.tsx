import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { PaymentKind } from '../../../domain/payments/model';
import { payeeLine } from '../../../domain/payments/wording';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../hooks/useOnline';
import { usePayees } from '../../hooks/usePayments';
import { Freshness, PagedList, Placeholder, Screen } from '../common';
import { InstructionCards } from '../instructions/InstructionCards';
import { Row } from '../ui';
import { Funds } from './Funds';
import { nameWarningFor, PAYEE_EMBLEMS } from './paymentLook';
import { WithActiveAccount } from './WithActiveAccount';

type PayeeListProps = PropsWithChildren<{ title: string; kind: PaymentKind }>;

function Payees({ title, kind, accountId, children }: PayeeListProps & { accountId: string }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const home = useHome();
  const reading = usePayees(kind);

  if (!isOnline) {
    return (
      <Screen title={title}>
        <Freshness reading={home} />
        <InstructionCards only="payment" />
        <Funds accountId={accountId} />
        <Placeholder
          icon="cloud-off"
          title="Connect to pay"
          text="We never save a payment to send later."
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} scrolls={false}>
      <PagedList
        reading={reading}
        what="your payees"
        header={
          <>
            <InstructionCards only="payment" />
            {children}
          </>
        }
        headingOf={() => 'Your payees'}
        renderItem={payee => (
          <Row
            emblem={PAYEE_EMBLEMS[kind]}
            title={payee.name}
            subtitle={payeeLine(payee)}
            status={nameWarningFor(payee)}
            onPress={() => navigation.navigate('PayAmount', { accountId, payee })}
          />
        )}
        empty={
          <Placeholder
            icon="people-outline"
            title="No payees yet"
            text="Add one, and we'll keep them here for next time."
          />
        }
      />
    </Screen>
  );
}

/** The first step of a payment. `children` are the other ways to go, above the saved payees. */
export const PayeeList = (props: PayeeListProps) => (
  <WithActiveAccount title={props.title}>
    {({ account }) => <Payees {...props} accountId={account.id} />}
  </WithActiveAccount>
);
