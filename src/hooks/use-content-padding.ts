import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the padding of a screen's scrolling content, clear of the home indicator. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl + insets.bottom,
  };
}
