import {
  OTHER_WEEKS,
  PAYMENT_BUSINESS_DAYS,
  TOPIC_LABELS,
  topicSchema,
} from '../../../domain/support/complaints';
import { OfflineNote, Problem, Screen } from '../../components/common';
import { Button, RadioCards, Text, TextField } from '../../components/ui';
import { useComplaintForm } from '../../hooks/useComplaints';
import { useOnline } from '../../hooks/useOnline';
import type { ScreenProps } from '../../types/navigation';

const TOPIC_OPTIONS = topicSchema.options.map(value => ({ value, label: TOPIC_LABELS[value] }));

export function MakeComplaintScreen({ navigation }: ScreenProps<'MakeComplaint'>) {
  const isOnline = useOnline();
  const form = useComplaintForm(() => navigation.replace('Messages'));
  return (
    <Screen
      isHelp
      title="Make a complaint"
      footer={
        <>
          <OfflineNote text="Connect to send this. What you've written is saved." />
          {isOnline && <Problem error={form.error} />}
          <Button
            label="Send complaint"
            busy={form.isSubmitting}
            disabled={!isOnline}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text color="secondary">
        You'll get a reference straight away. We must answer within {PAYMENT_BUSINESS_DAYS} business
        days for payments and fees, and {OTHER_WEEKS} weeks for anything else.
      </Text>
      <RadioCards {...form.field('topic')} label="What is it about?" options={TOPIC_OPTIONS} />
      <TextField
        {...form.field('body')}
        multiline
        numberOfLines={5}
        label="What went wrong?"
        hint="Say when it happened, and how we can put it right."
      />
    </Screen>
  );
}
