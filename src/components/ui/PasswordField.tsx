import { useState } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          color="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
