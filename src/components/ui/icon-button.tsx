import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { MIN_TOUCH_SIZE, type ColorName } from '@/constants/theme';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={PRESSED_SCALES.icon}
      {...pressableProps}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={pressableProps.disabled ? 'textTertiary' : color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
