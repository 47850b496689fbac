import clamp from 'lodash-es/clamp';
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
  /** How tall a multiline box starts. On a phone, `numberOfLines` only limits how far it grows. */
  minLines?: number;
}

const PADDING = 12;
const SHORTEST = 48;
const TALLEST = 192;

export function TextField({ minLines = 1, ...props }: TextFieldProps) {
  const { label, hideLabel, hint, error, icon, unit, trailing, onChange, ...input } = props;
  const { tw, isLargeText } = useTheme();
  const noteActivity = useNoteActivity();
  const [focused, setFocused] = useState(false);
  const { lineHeight, ...type } = tw.style(unit ? 'font-heavy text-3xl' : 'font-regular text-base');
  const size = {
    minHeight: clamp(minLines * Number(lineHeight) + 2 * PADDING, SHORTEST, TALLEST),
    maxHeight: TALLEST,
    paddingVertical: PADDING,
    // iOS puts all of a line's spare height above its letters, so a single line would sit low.
    ...(input.multiline && { lineHeight: Number(lineHeight) }),
  };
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
          style={[type, size, tw`flex-1 min-w-0 px-0 text-ink`, NO_RING]}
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
