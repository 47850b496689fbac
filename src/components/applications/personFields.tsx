import { TextField, type TextFieldProps } from '../ui/TextField';

type Props = Omit<TextFieldProps, 'label'>;

export const BirthDateField = (props: Props) => (
  <TextField
    label="Date of birth"
    placeholder="DD/MM/YYYY"
    icon="event"
    keyboardType="numbers-and-punctuation"
    autoComplete="birthdate-full"
    {...props}
  />
);

export const MobileField = (props: Props) => (
  <TextField
    label="Mobile number"
    hint="We'll text a code to it."
    icon="smartphone"
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);
