import type { PropsWithChildren, ReactNode } from 'react';

export function LiveConnectionProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
