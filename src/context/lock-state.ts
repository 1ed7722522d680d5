import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** While true, nothing may be announced, opened in a modal or marked as read. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
