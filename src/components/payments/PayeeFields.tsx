import type { FieldProps } from '../../hooks/useForm';
import { TextField, type TextFieldProps } from '../ui/TextField';

export const PayeeNameField = (props: Omit<TextFieldProps, 'label'>) => (
  <TextField
    label="Payee name"
    hint="The full name on their account"
    autoCapitalize="words"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);

export const BankCodeField = (props: TextFieldProps) => (
  <TextField autoCapitalize="characters" autoComplete="off" autoCorrect={false} {...props} />
);

export const UkAccountFields = ({
  field,
}: {
  field(name: 'sortCode' | 'accountNumber'): FieldProps<string>;
}) => (
  <>
    <BankCodeField
      {...field('sortCode')}
      label="Sort code"
      inputMode="numeric"
      placeholder="00-00-00"
    />
    <BankCodeField {...field('accountNumber')} label="Account number" inputMode="numeric" />
  </>
);
