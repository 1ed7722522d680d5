import type { PropsWithChildren, ReactNode } from 'react';

export function PushProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
