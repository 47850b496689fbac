import { useRef } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { isRefusal } from '../../../domain/core/refusal';
import { currentPassword, emailAddress } from '../../../domain/people/fields';
import { Problem, Screen } from '../../components/common';
import { ForgottenPasswordLink } from '../../components/signIn/ForgottenPasswordLink';
import { Greeting } from '../../components/signIn/Greeting';
import { LostPhoneButton } from '../../components/stops/LostPhoneButton';
import { Button, EmailField, PasswordField, Text } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useBeginSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../types/navigation';

const loginSchema = v.object({
  email: emailAddress,
  password: currentPassword,
});

/** A thief can cause a lock-out, which must not keep the owner from reporting the phone lost. */
const isCodeWithheld = (error: unknown) =>
  isRefusal(error, 'locked_out', 'rate_limited', 'provider_failed');

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const beginSignIn = useBeginSignIn();
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    onSubmit: login =>
      beginSignIn.mutateAsync(login, { onSuccess: sent => navigation.navigate('Code', sent) }),
  });
  return (
    <Screen white title="">
      <Greeting title="Welcome back" text="Sign in, and we'll text you a code." />
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Problem error={form.error} />
      {isRefusal(form.error, 'wrong_password') && (
        <Text variant="small" color="secondary">
          If you're still applying, you won't have a password yet. Use Find your application, below.
        </Text>
      )}
      <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
      <ForgottenPasswordLink email={form.values.email} disabled={form.isSubmitting} />
      {isCodeWithheld(form.error) && <LostPhoneButton />}
      <Button
        kind="link"
        label="No password yet? Find your application"
        onPress={() => navigation.navigate('FindApplication', { email: form.values.email })}
      />
    </Screen>
  );
}
