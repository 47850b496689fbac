import { TOPIC_LABELS } from '../../../domain/cases/complaints';
import { OTHER_COMPLAINT_WEEKS, PAYMENT_COMPLAINT_DAYS } from '../../../domain/cases/deadlines';
import { topicSchema } from '../../../domain/cases/model';
import { Screen } from '../../components/common';
import { SendButton } from '../../components/instructions/SendButton';
import { RadioCards, Text, TextField } from '../../components/ui';
import { useComplaintForm } from '../../hooks/useCases';

const TOPIC_OPTIONS = topicSchema.options.map(value => ({ value, label: TOPIC_LABELS[value] }));

export function MakeComplaintScreen() {
  const { form, complaint } = useComplaintForm();
  return (
    <Screen
      isHelp
      title="Make a complaint"
      footer={
        <SendButton
          instruction={complaint}
          label="Send complaint"
          whenOffline="Connect to send this. What you've written is saved."
          onPress={form.submit}
        />
      }
    >
      <Text color="secondary">
        You'll get a reference straight away. We must answer within {PAYMENT_COMPLAINT_DAYS}{' '}
        business days for payments and fees, and {OTHER_COMPLAINT_WEEKS} weeks for anything else.
      </Text>
      <RadioCards {...form.field('topic')} label="What is it about?" options={TOPIC_OPTIONS} />
      <TextField
        {...form.field('body')}
        multiline
        readOnly={complaint.isBusy}
        minLines={5}
        label="What went wrong?"
        hint="Say when it happened, and how we can put it right."
      />
    </Screen>
  );
}
