import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type * as v from 'valibot';
import type { OwnChange } from '../../../domain/customers/details';
import { type FieldProps, useForm } from '../../hooks/useForm';
import { useChangeBusinessDetails } from '../../hooks/useSettings';
import { Screen } from '../common';
import { OnlineAction } from '../payments/OnlineAction';
import { ProofSheet } from '../signIn/ProofSheet';
import { Row } from '../ui';

interface BusinessChangeFormProps<Field extends string> {
  title: string;
  /** What the bank holds now. */
  current: string;
  schema: v.GenericSchema<unknown, OwnChange>;
  initialValues: Record<Field, string>;
  children(field: (name: Field) => FieldProps<string>): ReactNode;
}

/** A screen that changes one of the business's details, once the customer gives a fresh proof. */
export function BusinessChangeForm<Field extends string>(props: BusinessChangeFormProps<Field>) {
  const { title, current, schema, initialValues, children } = props;
  const navigation = useNavigation();
  const save = useChangeBusinessDetails();
  const [change, setChange] = useState<OwnChange>();
  const form = useForm<Record<string, string>, OwnChange>({
    schema,
    initialValues,
    onSubmit: setChange,
  });
  return (
    <Screen
      title={title}
      footer={<OnlineAction label="Continue" error={null} onPress={form.submit} />}
    >
      <Row label="What we hold now" title={current} />
      {children(form.field)}
      {change && (
        <ProofSheet
          purpose="changeBusiness"
          confirmLabel="Save the change"
          onProof={proof =>
            save.mutateAsync({ ...change, proof }, { onSuccess: () => navigation.goBack() })
          }
          onClose={() => setChange(undefined)}
        />
      )}
    </Screen>
  );
}
