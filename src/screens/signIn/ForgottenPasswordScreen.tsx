import * as v from 'valibot';
import { emailAddress } from '../../../domain/people/fields';
import { Placeholder, Problem, Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { Button, EmailField } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useForm } from '../../hooks/useForm';
import { useSendPasswordReset } from '../../hooks/useSignIn';
import { useAppSelector } from '../../store';
import { selectUserId } from '../../store/sessionSlice';
import type { ScreenProps } from '../../types/navigation';

const SENT = 'Check your inbox';

export function ForgottenPasswordScreen({ navigation, route }: ScreenProps<'ForgottenPassword'>) {
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const reset = useSendPasswordReset();
  const form = useForm({
    schema: v.object({ email: emailAddress }),
    initialValues: route.params ?? { email: '' },
    onSubmit: ({ email }) => reset.mutateAsync(email),
  });
  useAnnouncement(reset.isSuccess ? SENT : null);

  return (
    <Screen white title="">
      {reset.isSuccess ? (
        <>
          <Placeholder
            icon="mark-email-read"
            tone="green"
            title={SENT}
            text={`If ${reset.variables} has a Coppice sign-in, we've sent it a link to choose a new password. That signs out all your devices, and you'll still need the code that we text you.`}
          />
          <Button label={isSignedIn ? 'Done' : 'Back to sign in'} onPress={navigation.goBack} />
          <Button kind="link" label="Nothing arrived? Try again" onPress={reset.reset} />
        </>
      ) : (
        <>
          <Greeting
            title="Reset your password"
            text="We'll e-mail you a link to choose a new one. For up to a day after you next sign in, you can't pay anyone new."
          />
          <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
          <Problem error={form.error} />
          <Button label="Send the link" busy={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
