import * as v from 'valibot';
import { currentPassword } from '../../../domain/people/fields';
import { Screen } from '../../components/common';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { Greeting } from '../../components/signIn/Greeting';
import { Button, PasswordField } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRequestUnlockCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

export function UnlockPasswordScreen({ navigation, route }: ScreenProps<'UnlockPassword'>) {
  const requestCode = useRequestUnlockCode();
  const form = useForm({
    schema: v.object({ password: currentPassword }),
    initialValues: { password: '' },
    // Replaced, so that going back never finds the password still typed.
    onSubmit: async ({ password }) => {
      const code = await requestCode.mutateAsync({ ...route.params, password });
      if (navigation.isFocused()) navigation.replace('UnlockCode', code);
    },
  });
  return (
    <Screen white title="">
      <Greeting title="Unlock Coppice" text="Enter your password, and we'll text you a code." />
      <PasswordField
        {...form.field('password')}
        autoFocus
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <OnlineAction
        label="Text me a code"
        error={form.error}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {/* The address is left blank, as whoever holds a locked phone may not be its owner. */}
      <Button
        kind="link"
        label="Forgotten your password?"
        disabled={form.isSubmitting}
        onPress={() => navigation.navigate('ForgottenPassword', { email: '' })}
      />
    </Screen>
  );
}
