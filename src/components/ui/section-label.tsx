import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

export interface SectionLabelProps {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACING.sm,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
