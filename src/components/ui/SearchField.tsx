import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export const SearchField = (props: TextFieldProps) => (
  <TextField
    hideLabel
    icon="search"
    placeholder={props.label}
    enterKeyHint="search"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    trailing={
      props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear"
          color="secondary"
          onPress={() => props.onChange('')}
        />
      )
    }
    {...props}
  />
);
