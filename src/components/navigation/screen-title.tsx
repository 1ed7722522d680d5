import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

interface ScreenTitleProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, trailing }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
