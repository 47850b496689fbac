import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useResendUnlockCode, useUnlock } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function UnlockCodeScreen({ route }: ScreenProps<'UnlockCode'>) {
  const { sent, passwordToken } = route.params;
  const unlock = useUnlock();
  const resend = useResendUnlockCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={sent}
        onSubmit={code => unlock.mutateAsync({ by: 'code', code })}
        onResend={() => resend.mutateAsync({ passwordToken })}
      />
    </Screen>
  );
}
