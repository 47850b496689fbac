import { newcomerCalls } from '../../../domain/applications/newcomerCalls';
import { SHORTEST_PASSWORD } from '../../../domain/people/fields';
import { Problem, Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { Button, EmailField, PasswordField } from '../../components/ui';
import { useCreateSignIn } from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import { useHome } from '../../hooks/useHome';
import { openScreens, replaceScreens } from '../../navigation/replaceScreens';

export function CreateSignInScreen() {
  const create = useCreateSignIn();
  const email = useHome().data?.signInToCreate?.email ?? '';
  const form = useForm({
    schema: newcomerCalls.createSignIn.input,
    initialValues: { email, password: '' },
    async onSubmit(login) {
      const [, ...steps] = openScreens();
      await create.mutateAsync(login);
      replaceScreens(({ key }) => steps.some(step => step.key === key));
    },
  });
  return (
    <Screen white title="">
      <Greeting
        title="Create your sign-in"
        text="From now on you'll sign in with these, and a code that we text you."
      />
      <EmailField {...form.field('email')} hint="Check it carefully: a password reset goes here." />
      <PasswordField
        {...form.field('password')}
        label="Password"
        hint={`${SHORTEST_PASSWORD} characters or more. Three random words work well.`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Problem error={form.error} />
      <Button label="Save sign-in" busy={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
