import { useDeferredValue, type ReactNode } from 'react';

/** False for a component's first paint alone. */
export const useIsPainted = (): boolean => useDeferredValue(true, false);

/** For what lies below a phone's first screenful, which is then painted without waiting for it. */
export const Later = ({ children }: { children: ReactNode }): ReactNode =>
  useIsPainted() && children;
