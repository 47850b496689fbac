import noop from 'lodash-es/noop';
import { type PropsWithChildren, useState } from 'react';
import * as v from 'valibot';
import type { Input, Output } from '../../../domain/contract';
import { accountType, ukPayeeFields } from '../../../domain/payments/fields';
import type { Payee } from '../../../domain/payments/model';
import { useForm } from '../../hooks/useForm';
import { useAddPayee } from '../../hooks/usePayments';
import { Screen } from '../common';
import { RadioCards, Text } from '../ui';
import { NameWarning } from './NameWarning';
import { OnlineAction } from './OnlineAction';
import { PayeeNameField, UkAccountFields } from './PayeeFields';
import { ACCOUNT_TYPES } from './paymentLook';

const schema = v.object({ ...ukPayeeFields, accountType });

const TYPE_OPTIONS = accountType.options.map(value => ({ value, label: ACCOUNT_TYPES[value] }));

interface PayeeFormProps {
  title: string;
  onSaved(payee: Payee): void;
}

/** A screen that takes a UK account and checks its name. */
export function PayeeForm({ title, onSaved, children }: PropsWithChildren<PayeeFormProps>) {
  const add = useAddPayee();
  const [warning, setWarning] = useState<{
    entered: Input<'addPayee'>;
    verdict: Output<'addPayee'>;
  }>();

  const save = (entered: Input<'addPayee'>) =>
    add.mutateAsync(entered, {
      onSuccess(verdict) {
        setWarning(verdict.payee ? undefined : { entered, verdict });
        if (verdict.payee) onSaved(verdict.payee);
      },
    });
  const form = useForm({
    schema,
    initialValues: { name: '', sortCode: '', accountNumber: '', accountType: '' },
    onSubmit: save,
  });

  return (
    <Screen
      title={title}
      footer={
        <OnlineAction
          label="Check the name"
          error={form.error}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {children}
      <Text color="secondary">We'll check the name with their bank before you pay.</Text>
      <PayeeNameField {...form.field('name')} />
      <UkAccountFields field={form.field} />
      <RadioCards<string>
        {...form.field('accountType')}
        label="Type of account"
        options={TYPE_OPTIONS}
      />
      {warning && (
        <NameWarning
          {...warning}
          busy={add.isPending}
          error={add.error}
          onRetry={change => save({ ...warning.entered, ...change }).catch(noop)}
          onEdit={() => setWarning(undefined)}
        />
      )}
    </Screen>
  );
}
