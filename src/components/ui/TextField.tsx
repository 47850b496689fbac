import { type ReactNode, type Ref, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useNoteActivity } from '../../hooks/useRuntime';
import { colors, useTheme } from '../../theme';
import { Field, inputBox, type Labelled, NO_RING } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps
  extends
    Labelled,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  value: string;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A currency sign, which makes this the tall amount box. */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, icon, unit, trailing, onChange, ...input } = props;
  const { tw, isLargeText } = useTheme();
  const noteActivity = useNoteActivity();
  const [focused, setFocused] = useState(false);
  const type = unit ? 'font-heavy text-3xl' : 'font-regular text-base';
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={tw`${inputBox(error, focused)} flex-row items-center gap-2 pl-3 ${trailing ? '' : 'pr-3'}`}
      >
        {icon && !isLargeText && <Icon name={icon} color="secondary" size={22} />}
        {!!unit && (
          <Text aria-hidden variant="display" color="secondary">
            {unit}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={colors.secondary}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          style={[tw`${type} flex-1 min-w-0 min-h-12 max-h-48 py-3 px-0 text-ink`, NO_RING]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={text => {
            noteActivity();
            onChange(text);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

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
