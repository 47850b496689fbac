import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useRequestMobileCode, useReturnToApplication } from '../../hooks/useApplications';
import type { ScreenProps } from '../../types/navigation';

export function ReturnCodeScreen({ route }: ScreenProps<'ReturnCode'>) {
  const { sent, details } = route.params;
  const getBack = useReturnToApplication();
  const resend = useRequestMobileCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={sent}
        onSubmit={code => getBack.mutateAsync({ ...details, code })}
        onResend={() => resend.mutateAsync({ mobile: details.mobile })}
      />
    </Screen>
  );
}
