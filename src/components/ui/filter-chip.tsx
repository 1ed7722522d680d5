import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={isSelected ? 'onFill' : 'textSecondary'} isCentered>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.fill },
}));
