import type { FieldProps } from '../../hooks/useForm';
import { TextField } from '../ui';

interface AddressFieldsProps {
  field(name: 'street' | 'town' | 'postcode'): FieldProps<string>;
}

export const AddressFields = ({ field }: AddressFieldsProps) => (
  <>
    <TextField
      {...field('street')}
      label="Building and street"
      autoComplete="street-address"
      autoCapitalize="words"
    />
    <TextField {...field('town')} label="Town or city" autoCapitalize="words" />
    <TextField
      {...field('postcode')}
      label="Postcode"
      autoComplete="postal-code"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  </>
);
