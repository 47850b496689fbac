import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { CATEGORIES } from '../../../domain/transactions/categories';
import { categorySchema, noteSchema, type Transaction } from '../../../domain/transactions/model';
import { isNamed } from '../../../domain/transactions/overrides';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useSaveCategory, useSaveNote } from '../../hooks/useTransactions';
import { useTheme } from '../../theme';
import { OfflineNote, Problem } from '../common';
import { Button, ButtonPair, Callout, Pill, Sheet, Text, TextField } from '../ui';

interface SaveFooterProps {
  form: { error: unknown; isSubmitting: boolean; submit(): void };
}

function SaveFooter({ form }: SaveFooterProps) {
  const isOnline = useOnline();
  return (
    <>
      {isOnline ? <Problem error={form.error} /> : <OfflineNote text="Connect to save this." />}
      <Button label="Save" busy={form.isSubmitting} disabled={!isOnline} onPress={form.submit} />
    </>
  );
}

export function CategorySheet(props: { transaction: Transaction; onClose(): void }) {
  const { transaction, onClose } = props;
  const { tw } = useTheme();
  const save = useSaveCategory();
  const form = useForm({
    schema: v.object({ category: categorySchema }),
    initialValues: { category: transaction.category },
    onSubmit: ({ category }) =>
      save.mutateAsync({ transactionId: transaction.id, category }, { onSuccess: onClose }),
  });
  const { value, onChange } = form.field('category');
  return (
    <Sheet title="Category" onClose={onClose} footer={<SaveFooter form={form} />}>
      <Text variant="small" color="secondary">
        {isNamed(transaction)
          ? `Later payments ${transaction.direction === 'in' ? 'from' : 'to'} ${transaction.counterparty} will get this category too.`
          : 'Only this transaction will change.'}
      </Text>
      <View role="radiogroup" aria-label="Category" style={tw`flex-row flex-wrap gap-2`}>
        {CATEGORIES.map(category => (
          <Pill
            key={category}
            role="radio"
            label={CATEGORY_LOOKS[category].label}
            checked={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function NoteSheet({ transaction, onClose }: { transaction: Transaction; onClose(): void }) {
  const save = useSaveNote();
  const [isLeaving, setIsLeaving] = useState(false);
  const saved = transaction.note ?? '';
  const form = useForm({
    schema: v.object({ note: noteSchema }),
    initialValues: { note: saved },
    onSubmit: ({ note }) =>
      save.mutateAsync({ transactionId: transaction.id, note }, { onSuccess: onClose }),
  });

  // The same sheet asks, since iOS drops a modal that opens while another is closing.
  if (isLeaving) {
    const stay = () => setIsLeaving(false);
    return (
      <Sheet
        title="Discard your changes?"
        onClose={stay}
        footer={
          <ButtonPair>
            <Button label="Discard" kind="danger" onPress={onClose} />
            <Button label="Keep writing" onPress={stay} />
          </ButtonPair>
        }
      >
        <Callout alert tone="amber" text="What you typed hasn't been saved." />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Note"
      onClose={form.values.note.trim() === saved ? onClose : () => setIsLeaving(true)}
      footer={<SaveFooter form={form} />}
    >
      <TextField
        {...form.field('note')}
        autoFocus
        multiline
        minLines={3}
        label="Your note"
        hint="You can search for it later."
      />
    </Sheet>
  );
}
