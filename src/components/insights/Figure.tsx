import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A drawing, and what a screen reader says in its place. */
export const Figure = ({ description, children }: PropsWithChildren<{ description: string }>) => (
  <View accessible role="img" aria-label={description}>
    <View aria-hidden style={{ overflow: 'hidden', pointerEvents: 'none' }}>
      {children}
    </View>
  </View>
);
