import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/spring-pressable';
import { MIN_TOUCH_SIZE, type ColorName } from '@/constants/theme';

interface TextButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  color?: ColorName;
  variant?: 'bodyStrong' | 'detailStrong';
}

export function TextButton({
  label,
  color = 'accent',
  variant = 'detailStrong',
  style,
  ...pressableProps
}: TextButtonProps): ReactElement {
  return (
    <SpringPressable {...pressableProps} style={[styles.button, style]}>
      <AppText
        variant={variant}
        color={pressableProps.disabled ? 'textTertiary' : color}
        isCentered
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
