import { Screen } from '../../components/common';
import { CodeForm } from '../../components/signIn/CodeForm';
import { LostPhoneButton } from '../../components/stops/LostPhoneButton';
import { useFinishSignIn, useResendSignInCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const finish = useFinishSignIn();
  const resend = useResendSignInCode();
  return (
    <Screen white title="">
      <CodeForm
        sent={route.params}
        onSubmit={finish.mutateAsync}
        onResend={() => resend.mutateAsync({})}
      />
      <LostPhoneButton />
    </Screen>
  );
}
