import { useState } from 'react';
import * as v from 'valibot';
import { noteSchema, type Transaction } from '../../../domain/transactions/model';
import { useForm } from '../../hooks/useForm';
import { useSaveNote } from '../../hooks/useTransactions';
import { Button, ButtonPair, Callout, Sheet, TextField } from '../ui';
import { SaveFooter } from './SaveFooter';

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
        numberOfLines={3}
        label="Your note"
        hint="You can search for it later."
      />
    </Sheet>
  );
}
