import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { currentPassword, newPassword, SHORTEST_PASSWORD } from '../../../domain/people/fields';
import { Loaded, Placeholder, Screen } from '../../components/common';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { ForgottenPasswordLink } from '../../components/signIn/ForgottenPasswordLink';
import { Button, PasswordField, Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useForm } from '../../hooks/useForm';
import { useChangePassword, useProfile } from '../../hooks/useSettings';

const CHANGED = 'Password changed';

const changeSchema = v.pipe(
  v.object({ password: currentPassword, newPassword }),
  v.forward(
    v.check(typed => typed.newPassword !== typed.password, 'Choose a different password'),
    ['newPassword'],
  ),
);

function ChangeForm({ email }: { email: string }) {
  const navigation = useNavigation();
  const change = useChangePassword();
  const newField = useRef<TextInput>(null);
  const form = useForm({
    schema: changeSchema,
    initialValues: { password: '', newPassword: '' },
    onSubmit: typed => change.mutateAsync({ email, ...typed }),
  });
  useAnnouncement(change.isSuccess ? CHANGED : null);

  if (change.isSuccess) {
    return (
      <>
        <Placeholder
          icon="check-circle"
          tone="green"
          title={CHANGED}
          text="You're still signed in on this phone, and signed out everywhere else."
        />
        <Button label="Done" onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <>
      <Text color="secondary">Changing it signs out every device but this one.</Text>
      <PasswordField
        {...form.field('password')}
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => newField.current?.focus()}
      />
      <PasswordField
        {...form.field('newPassword')}
        ref={newField}
        label="New password"
        hint={`${SHORTEST_PASSWORD} characters or more, and not one that you use elsewhere.`}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <OnlineAction
        label="Change password"
        error={form.error}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <ForgottenPasswordLink email={email} disabled={form.isSubmitting} />
    </>
  );
}

export function ChangePasswordScreen() {
  return (
    <Screen title="Change password">
      <Loaded reading={useProfile()} what="your sign-in">
        {({ email, hasPassword }) =>
          hasPassword ? (
            <ChangeForm email={email} />
          ) : (
            <Placeholder
              icon="password"
              title="You have no password yet"
              text="You'll choose one when your application is approved. Until then, we text you a code."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
