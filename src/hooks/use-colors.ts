import { use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type ThemeColors } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/color-scheme';

export function useColors(): ThemeColors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}
