import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { Text } from './Text';

export interface Labelled {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The box around an input: green on focus and red on error. Focus also thickens it. */
export function inputBox(error: string | undefined, focused: boolean) {
  const color = error ? 'red' : focused ? 'green' : 'field';
  const ring = focused ? `outline outline-1 outline-${color}` : '';
  return `bg-card rounded-control border-[1.5px] border-${color} ${ring}`;
}

/** The box shows the focus, in place of a browser's own ring. */
export const NO_RING = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** A label and hint above a control, and its message beneath. */
export function Field(props: PropsWithChildren<Partial<Labelled>>) {
  const { label, hideLabel, hint, error, children } = props;
  const { tw } = useTheme();
  useAnnouncement(error);
  return (
    <View style={tw`gap-1`}>
      {!!label && !hideLabel && <Text variant="smallStrong">{label}</Text>}
      {!!hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="smallMedium" color="red">
          {error}
        </Text>
      )}
    </View>
  );
}
