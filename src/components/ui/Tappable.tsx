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
  ...rest
}: TappableProps) {
  const { tw } = useTheme();
  const noteActivity = useNoteActivity();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => tw`min-h-12 min-w-12 ${classes} ${pressed ? pressedClasses : ''}`}
      onPress={() => {
        noteActivity();
        onPress();
      }}
      {...rest}
    />
  );
}
