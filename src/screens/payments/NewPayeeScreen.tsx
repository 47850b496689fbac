import noop from 'lodash-es/noop';
import { useState } from 'react';
import * as v from 'valibot';
import type { Input, Output } from '../../../domain/contract';
import { ukPayeeFields } from '../../../domain/payments/fields';
import type { Payee } from '../../../domain/payments/model';
import { Screen } from '../../components/common';
import { NameWarning } from '../../components/payments/NameWarning';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { BankCodeField, PayeeNameField } from '../../components/payments/PayeeFields';
import { WithActiveAccount } from '../../components/payments/WithActiveAccount';
import { Text } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useAddPayee } from '../../hooks/usePayments';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New UK payee';
const schema = v.object(ukPayeeFields);

function PayeeForm({ onSaved }: { onSaved(payee: Payee): void }) {
  const add = useAddPayee();
  const [warning, setWarning] = useState<Output<'addPayee'> & { entered: Input<'addPayee'> }>();

  const save = (entered: Input<'addPayee'>) =>
    add.mutateAsync(entered, {
      onSuccess(verdict) {
        setWarning(verdict.payee ? undefined : { ...verdict, entered });
        if (verdict.payee) onSaved(verdict.payee);
      },
    });
  const form = useForm({
    schema,
    initialValues: { name: '', sortCode: '', accountNumber: '' },
    onSubmit: save,
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <OnlineAction
          label="Check the name"
          error={form.error}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="secondary">We'll check the name with their bank before you pay.</Text>
      <PayeeNameField {...form.field('name')} />
      <BankCodeField
        {...form.field('sortCode')}
        label="Sort code"
        inputMode="numeric"
        placeholder="00-00-00"
      />
      <BankCodeField {...form.field('accountNumber')} label="Account number" inputMode="numeric" />
      {warning && (
        <NameWarning
          nameCheck={warning.nameCheck}
          actualName={warning.actualName}
          typedName={warning.entered.name}
          busy={add.isPending}
          error={add.error}
          onUseName={name => save({ ...warning.entered, name }).catch(noop)}
          onCarryOn={() => save({ ...warning.entered, despite: warning.nameCheck }).catch(noop)}
          onEdit={() => setWarning(undefined)}
        />
      )}
    </Screen>
  );
}

export const NewPayeeScreen = ({ navigation }: ScreenProps<'NewPayee'>) => (
  <WithActiveAccount title={TITLE}>
    {({ account }) => (
      <PayeeForm
        onSaved={payee => navigation.replace('PayAmount', { accountId: account.id, payee })}
      />
    )}
  </WithActiveAccount>
);
