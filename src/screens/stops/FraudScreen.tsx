import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/common';
import { StopCard } from '../../components/stops/StopCard';
import { FraudLineRow } from '../../components/support/PhoneRows';
import { Button, Callout, Card, Row, Rows, Text } from '../../components/ui';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useAppSelector } from '../../store';
import { selectIsUnlocked, selectUserId } from '../../store/sessionSlice';

function SignInToStop() {
  const { signIn } = useSignInFirst();
  return (
    <Card>
      <Text role="heading" variant="heading">
        Stop payments from any phone
      </Text>
      <Text color="secondary">
        You need only your e-mail address and password. When we ask for a code, choose "I've lost my
        phone".
      </Text>
      <Button label="Sign in to stop payments" onPress={() => signIn()} />
    </Card>
  );
}

function FraudHelp({ title }: { title: string }) {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isUnlocked = useAppSelector(selectIsUnlocked);
  return (
    <Screen isHelp title={title}>
      {isSignedIn ? <StopCard /> : <SignInToStop />}
      <Rows>
        <FraudLineRow />
        {isUnlocked && (
          <>
            <Row
              emblem={{ icon: 'report-problem', tone: 'orange' }}
              title="Report a payment"
              subtitle="You didn't make it, or you were tricked"
              onPress={() => navigation.navigate('ChoosePayment')}
            />
            <Row
              emblem={{ icon: 'phonelink-erase', tone: 'blue' }}
              title="Sign out a lost phone"
              subtitle="See every phone that is signed in"
              onPress={() => navigation.navigate('Devices')}
            />
            <Row
              emblem={{ icon: 'password', tone: 'violet' }}
              title="Change your password"
              subtitle="If anyone else may know it"
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </>
        )}
      </Rows>
      <Callout
        icon="shield"
        text="We never ask you to tell us your password or a code, or to move money to keep it safe."
      />
    </Screen>
  );
}

export const FraudScreen = () => <FraudHelp title="Fraud or a lost phone" />;

/** A stop gets no money back, so it too leads on to reporting the payment. */
export const StopPaymentsScreen = () => <FraudHelp title="Stop payments" />;
