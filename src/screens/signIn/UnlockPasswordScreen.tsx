import { Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { PasswordForm } from '../../components/signIn/PasswordForm';
import { useRequestUnlockCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function UnlockPasswordScreen({ navigation, route }: ScreenProps<'UnlockPassword'>) {
  const requestCode = useRequestUnlockCode();

  async function textCode(password: string) {
    const code = await requestCode.mutateAsync({ ...route.params, password });
    // Replaced, so that going back never finds the password still typed.
    if (navigation.isFocused()) navigation.replace('UnlockCode', code);
  }

  return (
    <Screen white title="">
      <Greeting title="Unlock Coppice" text="Enter your password, and we'll text you a code." />
      <PasswordForm onSubmit={textCode} />
    </Screen>
  );
}
