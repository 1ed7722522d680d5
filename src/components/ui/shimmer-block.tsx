import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

const PULSE_DURATION_MS = 800;

interface ShimmerBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function ShimmerBlock({
  width = '100%',
  height,
  radius = 6,
}: ShimmerBlockProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, pulseStyle]}
    />
  );
}
