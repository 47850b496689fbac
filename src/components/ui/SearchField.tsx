import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: Omit<TextFieldProps, 'ref'>) {
  const input = useRef<TextInput>(null);

  function clear() {
    props.onChange('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      hideLabel
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label="Clear" color="secondary" onPress={clear} />
        )
      }
      {...props}
    />
  );
}
