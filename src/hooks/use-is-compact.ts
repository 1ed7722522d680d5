import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScaleContext } from '@/context/font-scale';

const COMPACT_WIDTH = 340;
const SINGLE_COLUMN_WIDTH = 240;

/** Returns the window's width as it would be at the default text size. */
function useScaledWidth(): number {
  return useWindowDimensions().width / use(FontScaleContext);
}

/** Returns true when a narrow screen or large text leaves no room for side-by-side content. */
export function useIsCompact(): boolean {
  return useScaledWidth() < COMPACT_WIDTH;
}

/** Returns true when text is so large that a long word needs a row's whole width. */
export function useIsSingleColumn(): boolean {
  return useScaledWidth() < SINGLE_COLUMN_WIDTH;
}
