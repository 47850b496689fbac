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
