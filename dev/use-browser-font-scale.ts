import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;

function subscribeToResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/** The browser's root font size stands in for a phone's text size. */
export function useBrowserFontScale(): number {
  return useSyncExternalStore(subscribeToResize, getFontScale);
}
