import type { PropsWithChildren, ReactNode } from 'react';

export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
