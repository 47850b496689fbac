import { Screen } from '../../components/common';
import { StopCard } from '../../components/stops/StopCard';
import { FraudLineRow } from '../../components/support/PhoneRows';

export const StopPaymentsScreen = () => (
  <Screen isHelp title="Stop payments">
    <StopCard />
    <FraudLineRow />
  </Screen>
);
