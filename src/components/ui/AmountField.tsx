import { TextField, type TextFieldProps } from './TextField';

/** The box has a pound sign of its own, so one that is typed or pasted is dropped. */
export const AmountField = ({ onChange, ...props }: TextFieldProps) => (
  <TextField
    unit="£"
    inputMode="decimal"
    placeholder="0.00"
    autoComplete="off"
    onChange={typed => onChange(typed.replace(/^\s*£\s*/, ''))}
    {...props}
  />
);
