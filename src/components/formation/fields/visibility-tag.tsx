import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';

const TAGS = {
  public: { icon: 'eye-outline', label: 'Public' },
  partial: { icon: 'eye-outline', label: 'Month and year are public' },
  private: { icon: 'lock-closed-outline', label: 'Private' },
} as const;

export type Visibility = keyof typeof TAGS;

/** Says whether an answer appears on the public register. */
export function VisibilityTag({ visibility }: { visibility: Visibility }): ReactElement {
  const { icon, label } = TAGS[visibility];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={13} color="textTertiary" />
      <AppText variant="caption" color="textTertiary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
