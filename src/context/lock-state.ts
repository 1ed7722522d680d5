import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/**
 * True while the app is locked, or in the background with the lock on. Nothing may then be
 * announced, opened in a modal or marked as read.
 */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
