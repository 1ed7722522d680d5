import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/spring-pressable';
import { GRADIENTS, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const VARIANTS = {
  primary: { background: 'fill', foreground: 'onFill' },
  secondary: { background: 'inset', foreground: 'text' },
  destructive: { background: 'errorTint', foreground: 'error' },
  gradientPrimary: { background: 'onFill', foreground: 'brand' },
  gradientSecondary: { background: 'onGradientTint', foreground: 'onFill' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;
const DISABLED_COLORS = { background: 'inset', foreground: 'textTertiary' } as const;

interface ActionButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  /** The `gradient…` variants are for use inside a `GradientHeader`. */
  variant?: keyof typeof VARIANTS;
}

export function ActionButton({
  label,
  icon,
  isLoading = false,
  variant = 'primary',
  disabled,
  style,
  ...pressableProps
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      haptic="impact"
      {...pressableProps}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {variant === 'primary' && !disabled && (
        <LinearGradient
          colors={GRADIENTS.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
