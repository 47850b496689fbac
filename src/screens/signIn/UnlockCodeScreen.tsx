import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { useRequestUnlockCode, useUnlock } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function UnlockCodeScreen({ route }: ScreenProps<'UnlockCode'>) {
  const unlock = useUnlock();
  const resend = useRequestUnlockCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={route.params}
        onSubmit={code => unlock.mutateAsync({ by: 'code', code })}
        onResend={() => resend.mutateAsync({})}
      />
    </Screen>
  );
}
