import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useNoteActivity } from '../../hooks/useRuntime';
import { colors, useTheme } from '../../theme';
import { Field, inputBox, type Labelled, NO_RING } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps
  extends
    Labelled,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  value: string;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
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
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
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
