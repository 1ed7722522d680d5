import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { ChatRow } from '@/lib/chat/rows';
import { formatTime, joinDetails } from '@/lib/format';

const SENDER_NAMES = { founder: 'Founder', agent: 'Formation agent' } as const;

const STATUS_STYLES = {
  unsent: { label: 'Unsent', icon: 'time-outline', color: 'textTertiary' },
  failed: { label: 'Not sent', icon: 'alert-circle', color: 'error' },
  sent: { label: 'Sent', icon: 'checkmark', color: 'textTertiary' },
  read: { label: 'Read', icon: 'checkmark-done', color: 'accent' },
} as const;

/** The sender, time and delivery status under a group of messages. */
export function MessageCaption({ row }: { row: ChatRow }): ReactElement {
  const status = row.status === 'received' ? null : STATUS_STYLES[row.status];
  const isStored = row.status !== 'unsent' && row.status !== 'failed';
  return (
    <View style={styles.caption}>
      <AppText
        variant="caption"
        color={row.status === 'failed' ? 'error' : 'textTertiary'}
        style={[styles.text, status && styles.ownText]}
      >
        {joinDetails([
          row.senderRole && SENDER_NAMES[row.senderRole],
          isStored && formatTime(row.time),
          status?.label,
          row.failureMessage,
        ])}
      </AppText>
      {status && <Icon name={status.icon} size={15} color={status.color} />}
    </View>
  );
}

interface FailureActionsProps {
  onRetry: () => void;
  onDelete: () => void;
}

export function FailureActions({ onRetry, onDelete }: FailureActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <TextButton label="Delete" color="textSecondary" onPress={onDelete} />
      <TextButton label="Try again" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '90%',
    paddingTop: 6,
    paddingHorizontal: 6,
  },
  text: { flexShrink: 1 },
  ownText: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: 6 },
});
