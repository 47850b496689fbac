import { TextField, type TextFieldProps } from './TextField';

export const AmountField = (props: TextFieldProps) => (
  <TextField unit="£" inputMode="decimal" placeholder="0.00" autoComplete="off" {...props} />
);
