import { useDeferredValue, type ReactNode } from 'react';

/** Follows the first frame, which then comes sooner. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
