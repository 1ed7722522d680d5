import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ options, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { title, tabBarIcon, tabBarBadge } = options;
  const color = isSelected ? 'accent' : 'textTertiary';

  // As in the system tab bars, labels keep their size, and iOS enlarges one on a long press.
  return (
    <SpringPressable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      haptic="selection"
      pressedScale={PRESSED_SCALES.icon}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
        {tabBarBadge ? (
          <View style={styles.badge}>
            <AppText
              variant="label"
              color="onFill"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}
            >
              {tabBarBadge}
            </AppText>
          </View>
        ) : null}
      </View>
      <AppText
        variant="label"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {title}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.errorFill,
  },
}));
