import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Deferred } from '../common';

interface FigureProps {
  /** What a screen reader says in place of the drawing. */
  description: string;
  minHeight: number;
  children(width: number): ReactNode;
}

/** A drawing that fills the width that it is given. */
export function Figure({ description, minHeight, children }: FigureProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ minHeight, overflow: 'hidden', pointerEvents: 'none' }}>
        <Deferred>{width > 0 && children(width)}</Deferred>
      </View>
    </View>
  );
}
