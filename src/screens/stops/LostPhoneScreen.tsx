import { useEffect } from 'react';
import { STOP_EFFECT } from '../../../domain/accounts/stop';
import { Placeholder, Screen } from '../../components/common';
import { StopButton } from '../../components/stops/StopCard';
import { FraudLineRow } from '../../components/support/PhoneRows';
import { Button, Card, Text } from '../../components/ui';
import { useReportLostPhone } from '../../hooks/useStops';
import { replaceScreens } from '../../navigation/replaceScreens';
import type { ScreenProps } from '../../types/navigation';

/** Opens from the code screen, for someone who has given only their password. */
export function LostPhoneScreen({ navigation }: ScreenProps<'LostPhone'>) {
  const report = useReportLostPhone();

  // The phone may be borrowed, and the sign-in form beneath still holds the password.
  useEffect(() => {
    if (report.isSuccess) replaceScreens(({ name }) => name === 'SignIn' || name === 'Code');
  }, [report.isSuccess]);

  return (
    <Screen
      isHelp
      title="Lost your phone?"
      footer={report.isSuccess && <Button label="Done" onPress={() => navigation.popToTop()} />}
    >
      {report.isSuccess ? (
        <Placeholder
          icon="gpp-good"
          tone="green"
          title="Payments are stopped"
          text={`Every phone is signed out. ${STOP_EFFECT} Call our fraud line to lift the stop, or to change your number.`}
        />
      ) : (
        <Card>
          <Text role="heading" variant="heading">
            Keep your money safe
          </Text>
          <Text color="secondary">
            We'll stop all money leaving and sign out every phone, at once. Money can still come in.
            Only we can lift this stop, once we've checked that it's you.
          </Text>
          <StopButton label="Stop payments and sign out" stop={report} />
        </Card>
      )}
      <FraudLineRow />
    </Screen>
  );
}
