import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useFinishEnrolment } from '../../hooks/useBiometrics';
import { useRequestProofCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function BiometricsCodeScreen({ navigation, route }: ScreenProps<'BiometricsCode'>) {
  const enrolment = route.params;
  const finish = useFinishEnrolment();
  const resend = useRequestProofCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={enrolment.sent}
        confirmLabel={`Turn on ${enrolment.label}`}
        onSubmit={code =>
          finish.mutateAsync({ ...enrolment, code }, { onSuccess: () => navigation.goBack() })
        }
        onResend={() => resend.mutateAsync({ purpose: 'enrol' })}
      />
    </Screen>
  );
}
