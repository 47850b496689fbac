import { useNavigation } from '@react-navigation/native';
import * as v from 'valibot';
import { currentPassword } from '../../../domain/people/fields';
import { useForm } from '../../hooks/useForm';
import { OnlineAction } from '../payments/OnlineAction';
import { Button, PasswordField } from '../ui';

interface PasswordFormProps {
  onSubmit(password: string): Promise<unknown>;
  /** Called before "Forgotten your password?" opens, so that a sheet can close. */
  onLeave?(): void;
}

/** Takes the password of whoever is signed in, so that a code can be texted. */
export function PasswordForm({ onSubmit, onLeave }: PasswordFormProps) {
  const navigation = useNavigation();
  const form = useForm({
    schema: v.object({ password: currentPassword }),
    initialValues: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });
  return (
    <>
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
      <Button
        kind="link"
        label="Forgotten your password?"
        disabled={form.isSubmitting}
        onPress={() => {
          onLeave?.();
          // The address is left blank, as whoever holds the phone may not be its owner.
          navigation.navigate('ForgottenPassword', { email: '' });
        }}
      />
    </>
  );
}
