import * as v from 'valibot';
import { currentPassword } from '../../../domain/people/fields';
import { useForm } from '../../hooks/useForm';
import { OnlineAction } from '../payments/OnlineAction';
import { PasswordField } from '../ui';
import { ForgottenPasswordLink } from './ForgottenPasswordLink';

interface PasswordFormProps {
  onSubmit(password: string): Promise<unknown>;
  /** Called before "Forgotten your password?" opens, so that a sheet can close. */
  onLeave?(): void;
}

/** Takes the password of whoever is signed in, so that a code can be texted. */
export function PasswordForm({ onSubmit, onLeave }: PasswordFormProps) {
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
      <ForgottenPasswordLink disabled={form.isSubmitting} onLeave={onLeave} />
    </>
  );
}
