import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * Renders a heavy part at low priority, so that taps and keys are answered first. Its props arrive
 * late, so a text field's value must not pass through it.
 */
export const Deferred = ({ children }: PropsWithChildren) => useDeferredValue(children, null);
