import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';

interface KeyValueItemProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function KeyValueItem({ label, value, valueColor }: KeyValueItemProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View accessible style={[styles.item, !isCompact && styles.row]}>
      <AppText color="textSecondary" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} style={!isCompact && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  row: { flexDirection: 'row', gap: SPACING.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
