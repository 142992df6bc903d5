import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  children: ReactNode;
}

/** Mounts `children` in a background render, after the content above them has been committed. */
export function Deferred({ children }: DeferredProps) {
  return useDeferredValue(true, false) ? children : null;
}
