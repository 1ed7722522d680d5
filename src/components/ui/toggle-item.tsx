import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { ListItem, type ListItemProps } from '@/components/ui/list-item';
import { DURATIONS_MS, SPRINGS } from '@/constants/motion';
import { COLORS, RADII, SHADOWS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const THUMB_TRAVEL = 20;

interface ToggleItemProps extends Omit<ListItemProps, 'onPress' | 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A list row that is one switch, so the whole row is its touch target. */
export function ToggleItem({ value, onValueChange, ...itemProps }: ToggleItemProps): ReactElement {
  const colors = useColors();
  const trackColor = value ? colors.fill : colors.outline;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, { duration: DURATIONS_MS.short }),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRINGS.indicator) }],
  }));

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      trailing={
        <Animated.View style={[styles.track, itemProps.disabled && styles.disabled, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.pill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.onFill,
    boxShadow: SHADOWS.control,
  },
});
