import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * Draws a heavy part after the frame that answers a tap or a key, in slices that give way to the
 * next one. Its props arrive late, so a text field's value must not pass through it.
 */
export const Deferred = ({ children }: PropsWithChildren) => useDeferredValue(children, null);
