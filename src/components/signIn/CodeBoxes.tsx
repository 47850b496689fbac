import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../domain/signIn/policy';
import { cutText } from '../../../domain/text/characters';
import { cleanCode } from '../../../domain/text/clean';
import type { FieldProps } from '../../hooks/useForm';
import { useNoteActivity } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { Field, inputBox, NO_RING, Text } from '../ui';

/** People paste our whole text, which starts with the code. */
const LONGEST_PASTE = 160;

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** Android reads plain "transparent" as no colour set, and would draw the digits black. */
const INVISIBLE = { color: '#ffffff00' };

/** One real input drawn as six boxes, so that paste and autofill work. */
export function CodeBoxes({ value, onChange, error }: FieldProps<string>) {
  const { tw } = useTheme();
  const noteActivity = useNoteActivity();
  const [focused, setFocused] = useState(false);
  const caret = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={tw`flex-row gap-2`}>
          {PLACES.map(place => (
            <View
              key={place}
              style={tw`${inputBox(error, focused && place === caret)} flex-1 h-15 items-center justify-center`}
            >
              <Text variant="title">{value[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          // This hides the caret. `caretHidden` would also stop Android from offering Paste.
          selectionColor={INVISIBLE.color}
          style={[tw`absolute inset-0`, INVISIBLE, NO_RING]}
          value={value}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={typed => {
            noteActivity();
            onChange(
              cleanCode(cutText(typed, LONGEST_PASTE)).replace(/\D/g, '').slice(0, CODE_LENGTH),
            );
          }}
        />
      </View>
    </Field>
  );
}
