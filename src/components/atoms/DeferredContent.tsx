import { type PropsWithChildren, useDeferredValue } from 'react';

/** Leaves `children` out of the first paint, and renders them straight after it. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
