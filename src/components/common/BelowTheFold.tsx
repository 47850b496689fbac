import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * The part of a long screen that starts out of sight. It is drawn just after the first screenful,
 * so that opening the screen doesn't wait for it.
 */
export const BelowTheFold = ({ children }: PropsWithChildren) =>
  useDeferredValue(true, false) ? children : null;
