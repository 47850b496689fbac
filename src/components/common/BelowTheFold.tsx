import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * The part of a long screen that starts out of sight. It is drawn just after the first screenful,
 * so that opening the screen doesn't wait for it. `mayBeInView` is for when too little is above it.
 */
export const BelowTheFold = ({
  mayBeInView = false,
  children,
}: PropsWithChildren<{ mayBeInView?: boolean }>) =>
  useDeferredValue(true, mayBeInView) ? children : null;
