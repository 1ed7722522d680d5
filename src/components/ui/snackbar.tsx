import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { DURATIONS_MS } from '@/constants/motion';
import { CONTENT_MAX_WIDTH, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

/** Clears the tab bar and a screen's footer buttons. */
const BOTTOM_CLEARANCE = 84;

export interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Snackbar({ message, action }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(DURATIONS_MS.medium)}
        style={styles.bar}
      >
        <AppText color="onFill" numberOfLines={5} style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton {...action} variant="bodyStrong" color="inverseAccent" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
