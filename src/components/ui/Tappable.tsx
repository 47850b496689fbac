import { Pressable, type PressableProps } from 'react-native';
import { useNoteActivity } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  classes?: string;
  pressedClasses?: string;
}

/** Under every control: a button by default, at least 48 by 48, that shows it is pressed. */
export function Tappable({
  onPress,
  classes = '',
  pressedClasses = 'bg-selected',
  disabled = false,
  'aria-disabled': ariaDisabled = false,
  ...rest
}: TappableProps) {
  const { tw } = useTheme();
  const noteActivity = useNoteActivity();
  return (
    <Pressable
      role="button"
      // Android enables a view again only when it is sent `false`, so this is never left out.
      aria-disabled={disabled || ariaDisabled}
      // Pressable would let `disabled={false}` override the state above.
      {...(disabled && { disabled })}
      style={({ pressed }) => tw`min-h-12 min-w-12 ${classes} ${pressed ? pressedClasses : ''}`}
      onPress={() => {
        noteActivity();
        onPress();
      }}
      {...rest}
    />
  );
}
