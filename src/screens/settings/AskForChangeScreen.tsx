import type { ComponentProps } from 'react';
import * as v from 'valibot';
import { changeRequest, REQUESTED_DETAILS } from '../../../domain/customers/changeRequests';
import type { RequestedDetail } from '../../../domain/customers/details';
import { Screen } from '../../components/common';
import { Button, Callout, Row, TextField } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRuntime } from '../../hooks/useRuntime';
import { replaceScreen } from '../../navigation/replaceScreens';
import { queueMessage } from '../../services/outboxService';
import type { ScreenProps } from '../../types/navigation';

interface Asking {
  input: Pick<
    ComponentProps<typeof TextField>,
    'inputMode' | 'autoComplete' | 'autoCapitalize' | 'placeholder'
  >;
  whatNext: string;
}

const ASKING: Record<RequestedDetail, Asking> = {
  fullName: {
    input: { autoComplete: 'name', autoCapitalize: 'words' },
    whatNext:
      "We'll answer in your messages. Unless it's a spelling mistake, attach a marriage certificate, deed poll or new photo ID there.",
  },
  dob: {
    input: { placeholder: 'DD/MM/YYYY' },
    whatNext:
      "We'll answer in your messages. Attach a photo of your passport or driving licence there.",
  },
  businessName: {
    input: { autoCapitalize: 'words' },
    whatNext:
      "We'll answer in your messages. A company's new name must be at Companies House first. If you're a sole trader, attach an invoice or letter that shows it.",
  },
  email: {
    input: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
    whatNext:
      "You sign in with this address, so we check that it's you first. Keep using the old one until we tell you, in your messages, that it has changed.",
  },
  mobile: {
    input: { inputMode: 'tel', autoComplete: 'tel' },
    whatNext:
      "Your codes go to this number, so we check that it's you first. They go to the old one until we tell you, in your messages, that it has changed.",
  },
};

/** The request goes as an ordinary message, so it waits in the outbox if the phone is offline. */
export function AskForChangeScreen({ route }: ScreenProps<'AskForChange'>) {
  const { detail, current } = route.params;
  const { name, field } = REQUESTED_DETAILS[detail];
  const { input, whatNext } = ASKING[detail];
  const runtime = useRuntime();
  const form = useForm({
    schema: v.object({
      value: v.pipe(
        field as v.GenericSchema<string>,
        v.notValue(current, `That is the ${name} that we hold`),
      ),
    }),
    initialValues: { value: '' },
    onSubmit({ value }) {
      queueMessage(runtime, changeRequest(detail, value));
      replaceScreen(route, ['Messages', undefined]);
    },
  });
  return (
    <Screen
      title={`Change your ${name}`}
      footer={<Button label="Send request" icon="send" onPress={form.submit} />}
    >
      <Row label="What we hold now" title={current} />
      <TextField {...form.field('value')} {...input} label={`New ${name}`} autoCorrect={false} />
      <Callout icon="verified-user" title="What happens next" text={whatNext} />
    </Screen>
  );
}
