import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GRADIENTS, RADII, SHADOWS, SPACING } from '@/constants/theme';

/** The gradient card that opens a screen. Its text is `onFill` or `onGradientSecondary`. */
export function GradientHeader({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <LinearGradient
        colors={GRADIENTS.header}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.background]}
      >
        <View style={[styles.disc, styles.upperDisc]} />
        <View style={[styles.disc, styles.lowerDisc]} />
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: 20,
    borderRadius: RADII.header,
    backgroundColor: GRADIENTS.header[0],
    boxShadow: SHADOWS.floating,
  },
  background: { borderRadius: RADII.header, overflow: 'hidden', pointerEvents: 'none' },
  disc: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
  upperDisc: { width: 220, height: 220, top: -110, right: -70 },
  lowerDisc: { width: 200, height: 200, bottom: -130, left: -80 },
});
