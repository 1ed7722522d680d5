import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import type { PendingAnswers } from '@/lib/formation/answer-queue';

const STATUSES = {
  saved: { icon: 'cloud-done-outline', label: 'Saved', color: 'textSecondary' },
  saving: { icon: 'cloud-upload-outline', label: 'Saving…', color: 'textSecondary' },
  failed: { icon: 'cloud-offline-outline', label: 'Kept on this phone', color: 'warning' },
} as const;

function getStatus(pendingAnswers: PendingAnswers[]): keyof typeof STATUSES {
  if (pendingAnswers.length === 0) return 'saved';
  return pendingAnswers.some(({ error }) => error) ? 'failed' : 'saving';
}

export function SaveStatus(): ReactElement {
  const { icon, label, color } = STATUSES[getStatus(useWizard().pendingAnswers)];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="detail" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
