import * as v from 'valibot';
import { typedBirthDate } from '../../../domain/applications/birthDate';
import { emailAddress, mobileNumber } from '../../../domain/people/fields';
import { BirthDateField, MobileField } from '../../components/applications/personFields';
import { Problem, Screen } from '../../components/common';
import { Greeting } from '../../components/signIn/Greeting';
import { Button, EmailField } from '../../components/ui';
import { useRequestMobileCode } from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../types/navigation';

const detailsSchema = v.object({ email: emailAddress, dob: typedBirthDate, mobile: mobileNumber });

export function FindApplicationScreen({ navigation, route }: ScreenProps<'FindApplication'>) {
  const requestCode = useRequestMobileCode();
  const form = useForm({
    schema: detailsSchema,
    initialValues: { email: route.params?.email ?? '', dob: '', mobile: '' },
    onSubmit: details =>
      requestCode.mutateAsync(
        { mobile: details.mobile },
        { onSuccess: sent => navigation.navigate('ReturnCode', { sent, details }) },
      ),
  });
  return (
    <Screen white title="">
      <Greeting
        title="Find your application"
        text="Give the details that you applied with. If you've created a password, sign in instead."
      />
      <EmailField {...form.field('email')} />
      <BirthDateField {...form.field('dob')} />
      <MobileField {...form.field('mobile')} />
      <Problem error={form.error} />
      <Button label="Text me a code" busy={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
