import { withTypedCommaAsPoint } from '../../../domain/money/parse';
import { useDevice } from '../../hooks/useRuntime';
import { TextField, type TextFieldProps } from './TextField';

/** Where the phone's region writes "3,80", an iPhone's pad has a comma key and no full stop. */
export function DecimalField({ onChange, ...props }: TextFieldProps) {
  const device = useDevice();
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      onChange={typed =>
        onChange(device.hasDecimalComma() ? withTypedCommaAsPoint(props.value, typed) : typed)
      }
      {...props}
    />
  );
}

/** The box has a pound sign of its own, so one that is typed or pasted is dropped. */
export const AmountField = ({ onChange, ...props }: TextFieldProps) => (
  <DecimalField
    unit="£"
    placeholder="0.00"
    onChange={typed => onChange(typed.replace(/^\s*£\s*/, ''))}
    {...props}
  />
);
