import { Screen } from '../../components/common';
import { Row, Rows } from '../../components/ui';
import { useBiometricsLabel } from '../../hooks/useBiometrics';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const biometrics = useBiometricsLabel();
  const signInToCreate = useHome().data?.signInToCreate;
  return (
    <Screen title="Security">
      <Rows>
        <Row
          emblem={{ icon: 'password', tone: 'blue' }}
          title={signInToCreate ? 'Create sign-in' : 'Change password'}
          subtitle={
            signInToCreate ? 'You need one to make payments' : 'Signs out your other devices'
          }
          onPress={() => navigation.navigate(signInToCreate ? 'CreateSignIn' : 'ChangePassword')}
        />
        <Row
          emblem={{ icon: 'fingerprint', tone: 'green' }}
          title="Biometrics"
          subtitle={biometrics ? `${biometrics} is on` : 'Off on this phone'}
          onPress={() => navigation.navigate('Biometrics')}
        />
        <Row
          emblem={{ icon: 'devices', tone: 'violet' }}
          title="Devices"
          subtitle="See where you're signed in"
          onPress={() => navigation.navigate('Devices')}
        />
      </Rows>
    </Screen>
  );
}
