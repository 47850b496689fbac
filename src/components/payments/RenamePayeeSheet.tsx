import * as v from 'valibot';
import { nickname } from '../../../domain/payments/fields';
import type { Payee } from '../../../domain/payments/model';
import { payeeTitle } from '../../../domain/payments/wording';
import { useForm } from '../../hooks/useForm';
import { useRenamePayee } from '../../hooks/usePayments';
import { Sheet, TextField } from '../ui';
import { OnlineAction } from './OnlineAction';

const schema = v.object({ nickname });

export function RenamePayeeSheet({ payee, onClose }: { payee: Payee; onClose(): void }) {
  const rename = useRenamePayee();
  const form = useForm({
    schema,
    initialValues: { nickname: payeeTitle(payee) },
    onSubmit: entered =>
      rename.mutateAsync({ ...entered, payeeId: payee.id }, { onSuccess: onClose }),
  });
  return (
    <Sheet
      title="Rename payee"
      onClose={onClose}
      footer={
        <OnlineAction
          label="Save"
          error={form.error}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        {...form.field('nickname')}
        autoFocus
        autoCorrect={false}
        label="Your name for them"
        hint={`It's for your list. Payments still go to ${payee.name}.`}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
