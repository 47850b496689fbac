import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { PaymentKind } from '../../../domain/payments/model';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../hooks/useOnline';
import { Freshness, Placeholder, Screen } from '../common';
import { InstructionCards } from '../instructions/InstructionCards';
import { Button } from '../ui';
import { Funds } from './Funds';
import { SavedPayees } from './SavedPayees';
import { WithActiveAccount } from './WithActiveAccount';

type PayeeListProps = PropsWithChildren<{ title: string; kind: PaymentKind }>;

function Payees({ title, kind, accountId, children }: PayeeListProps & { accountId: string }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const home = useHome();

  if (home.data?.signInToCreate) {
    return (
      <Screen title={title}>
        <Placeholder
          icon="password"
          title="Create your sign-in first"
          text="Money can leave your account only once it has a password, so that only you can spend it."
        >
          <Button label="Create sign-in" onPress={() => navigation.navigate('CreateSignIn')} />
        </Placeholder>
      </Screen>
    );
  }
  if (!isOnline) {
    return (
      <Screen title={title}>
        <Freshness reading={home} />
        <InstructionCards only="payment" />
        <Funds accountId={accountId} showsAge={false} />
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
      <SavedPayees
        kind={kind}
        header={
          <>
            <InstructionCards only="payment" />
            {children}
          </>
        }
        onPress={payee => navigation.navigate('PayAmount', { accountId, payee })}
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
