import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/motion';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = { duration: DURATIONS_MS.medium };

interface ZoomableViewProps extends PropsWithChildren {
  /** Called when the content is dragged up or down while it is not zoomed. */
  onDismiss: () => void;
  /** Draws the controls, which zoom without a gesture. */
  renderControls: (toggleZoom: () => void) => ReactElement;
}

/** Fills the window with content that can be pinched, double-tapped and dragged. */
export function ZoomableView({
  onDismiss,
  renderControls,
  children,
}: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the scaled content's edges outside the window along an axis of `length`. */
  function clampOffset(offset: number, length: number, atScale: number): number {
    'worklet';
    const limit = (length * (atScale - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  /** Returns the offset at `nextScale` that leaves the content under `focus` where it is. */
  function computeOffset(offset: number, focus: number, length: number, nextScale: number): number {
    'worklet';
    const fromCenter = focus - length / 2;
    const nextOffset = fromCenter - ((fromCenter - offset) * nextScale) / scale.get();
    return clampOffset(nextOffset, length, nextScale);
  }

  function toggleZoom(focusX: number, focusY: number): void {
    'worklet';
    const nextScale = scale.get() > 1 ? 1 : STEP_SCALE;
    offsetX.set(withTiming(computeOffset(offsetX.get(), focusX, width, nextScale), TIMING));
    offsetY.set(withTiming(computeOffset(offsetY.get(), focusY, height, nextScale), TIMING));
    scale.set(withTiming(nextScale, TIMING));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    offsetX.set(computeOffset(offsetX.get(), focalX, width, nextScale));
    offsetY.set(computeOffset(offsetY.get(), focalY, height, nextScale));
    scale.set(nextScale);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const nextY = offsetY.get() + changeY;
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(scale.get() > 1 ? clampOffset(nextY, height, scale.get()) : nextY);
    })
    .onEnd(() => {
      if (scale.get() > 1) return;
      if (Math.abs(offsetY.get()) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0, TIMING));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => toggleZoom(x, y));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      {renderControls(() => toggleZoom(width / 2, height / 2))}
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
