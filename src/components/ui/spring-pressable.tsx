import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALES, SPRINGS } from '@/constants/motion';
import { playHaptic, type HapticKind } from '@/lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.72;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  children?: ReactNode;
  haptic?: HapticKind;
  onPress?: () => unknown;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and dims while pressed. */
export function SpringPressable({
  haptic,
  onPress,
  pressedScale = PRESSED_SCALES.button,
  role = 'button',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRINGS.press))}
      style={[style, pressStyle]}
    />
  );
}
