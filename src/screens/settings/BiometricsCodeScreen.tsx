import { Screen } from '../../components/common';
import { ConfirmingCode } from '../../components/signIn/ConfirmingCode';
import { useFinishEnrolment } from '../../hooks/useBiometrics';
import { useRequestProofCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function BiometricsCodeScreen({ navigation, route }: ScreenProps<'BiometricsCode'>) {
  const enrolment = route.params;
  const finish = useFinishEnrolment();
  const requestCode = useRequestProofCode();
  return (
    <Screen white title="">
      <ConfirmingCode
        sent={enrolment.sent}
        confirmLabel={`Turn on ${enrolment.label}`}
        onSubmit={code =>
          finish.mutateAsync({ ...enrolment, code }, { onSuccess: () => navigation.goBack() })
        }
        onRequest={password => requestCode.mutateAsync({ purpose: 'enrol', ...password })}
      />
    </Screen>
  );
}
