import { TextField, type TextFieldProps } from './TextField';

export const EmailField = (props: Omit<TextFieldProps, 'label'>) => (
  <TextField
    label="E-mail address"
    icon="mail-outline"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
