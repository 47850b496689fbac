import * as v from 'valibot';
import { Refusal } from '../../../domain/core/refusal';
import { ukPayeeFields } from '../../../domain/payments/fields';
import type { Payee } from '../../../domain/payments/model';
import { useForm } from '../../hooks/useForm';
import { useAddPayee } from '../../hooks/usePayments';
import { OnlineAction } from '../payments/OnlineAction';
import { UkAccountFields } from '../payments/PayeeFields';
import { RadioCards, Sheet, Text } from '../ui';

interface DestinationSheetProps {
  ownNames: string[];
  onChosen(payee: Payee): void;
  onClose(): void;
}

const whyNot = (nameCheck: string, name: string) =>
  ({
    unavailable:
      "That bank can't confirm the name just now. Try again later, or use another account.",
    no_account: "That bank has no account with this number. Check what you've entered.",
    switched: 'That account has moved to another bank. Enter its new details.',
  })[nameCheck] ??
  `That bank says the account isn't in the name of ${name}. Check the details, or use another account.`;

/** Takes a UK account, and keeps it only if its bank says that it is the customer's own. */
export function DestinationSheet({ ownNames, onChosen, onClose }: DestinationSheetProps) {
  const add = useAddPayee();
  const form = useForm({
    schema: v.object({
      ...ukPayeeFields,
      name: v.picklist(ownNames, 'Choose the name on the account'),
    }),
    initialValues: { name: '', sortCode: '', accountNumber: '' },
    async onSubmit(entered) {
      const { nameCheck, payee } = await add.mutateAsync(entered);
      if (!payee) throw new Refusal('against_rules', whyNot(nameCheck, entered.name));
      onChosen(payee);
    },
  });
  return (
    <Sheet
      title="Where should it go?"
      onClose={onClose}
      footer={
        <OnlineAction
          label="Check the name"
          error={form.error}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="secondary">It must be a UK account in your name or your business's.</Text>
      <RadioCards<string>
        {...form.field('name')}
        label="Name on the account"
        options={ownNames.map(name => ({ value: name, label: name }))}
      />
      <UkAccountFields field={form.field} />
    </Sheet>
  );
}
