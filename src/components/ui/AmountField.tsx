import { withoutSign, withTypedCommaAsPoint } from '../../../domain/money/parse';
import { useDevice } from '../../hooks/useRuntime';
import { TextField, type TextFieldProps } from './TextField';

/** The field names its currency itself, so a sign that is typed or pasted is dropped. */
export function AmountField(props: TextFieldProps & { currency?: string }) {
  const { currency = 'GBP', onChange, ...field } = props;
  const device = useDevice();

  function change(typed: string) {
    // Where the phone's region writes "3,80", an iPhone's pad has a comma key and no full stop.
    const text = device.hasDecimalComma() ? withTypedCommaAsPoint(field.value, typed) : typed;
    onChange(withoutSign(text, currency));
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      onChange={change}
      {...(currency === 'GBP' && { unit: '£', placeholder: '0.00' })}
      {...field}
    />
  );
}
