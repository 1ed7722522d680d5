import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/app-text';
import { DURATIONS_MS } from '@/constants/motion';
import { CONTENT_MAX_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useIsLocked } from '@/context/lock-state';
import { createThemedStyles } from '@/hooks/use-colors';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  description?: string;
  /** The sheet's buttons, which stay in view while its content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

export function BottomSheet({
  isVisible,
  title,
  description,
  footer,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const isLocked = useIsLocked();
  // The modal stays mounted until the sheet has slid out, and never mounts above the lock's own.
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted && !isLocked) setIsMounted(true);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : windowHeight, SLIDE_TIMING));
    if (isVisible) return undefined;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isVisible, offset, windowHeight]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  return (
    <Modal
      aria-label={title}
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.root} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}
        >
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {description ? <AppText color="textSecondary">{description}</AppText> : null}
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
