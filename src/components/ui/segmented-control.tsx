import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { SPRINGS } from '@/constants/motion';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments share the width, and scroll sideways when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];

  useEffect(() => {
    if (selectedLayout) scrollView.current?.scrollTo({ x: selectedLayout.x - 2 * SPACING.xxl });
  }, [selectedLayout]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.segments}>
        {selectedLayout && <Thumb x={selectedLayout.x} width={selectedLayout.width} />}
        {options.map((option) => (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            haptic="selection"
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((previous) => ({ ...previous, [option.value]: layout }))
            }
            style={styles.segment}
          >
            <AppText
              variant="detailStrong"
              color={option.value === value ? 'accent' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </ScrollView>
  );
}

function Thumb({ x, width }: { x: number; width: number }): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    width: withSpring(width - 2 * THUMB_INSET, SPRINGS.indicator),
    transform: [{ translateX: withSpring(x + THUMB_INSET, SPRINGS.indicator) }],
  }));
  return <Animated.View style={[styles.thumb, slideStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADII.control, backgroundColor: colors.inset },
  content: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: 0,
    borderRadius: RADII.control - THUMB_INSET,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.control,
  },
}));
