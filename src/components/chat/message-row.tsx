import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FailureActions, MessageCaption } from '@/components/chat/message-caption';
import { MessageImage, useImageWidth } from '@/components/chat/message-image';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import type { ChatRow } from '@/lib/chat/rows';
import { formatDay } from '@/lib/format';

export const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 6;

export interface MessageActions {
  onOpenImage: (id: string) => void;
  onRetry: (id: string) => void;
  onDelete: (id: string) => void;
}

interface MessageRowProps extends MessageActions {
  row: ChatRow;
}

export function MessageRow({ row, onOpenImage, onRetry, onDelete }: MessageRowProps): ReactElement {
  const styles = useStyles();
  const imageWidth = useImageWidth();
  const isOwn = row.status !== 'received';
  const isPending = row.status === 'unsent' || row.status === 'failed';
  const ownTextColor = isPending ? 'text' : 'onFill';

  return (
    <View
      testID="message-row"
      style={[styles.row, isOwn && styles.ownRow, row.isLastOfGroup && styles.lastRow]}
    >
      {row.isFirstOfDay && (
        <AppText role="heading" variant="caption" color="textTertiary" style={styles.day}>
          {formatDay(row.time)}
        </AppText>
      )}
      <View
        style={[styles.bubble, isOwn ? styles.own : styles.received, isPending && styles.pending]}
      >
        {row.image && (
          <MessageImage row={row} image={row.image} onOpen={() => onOpenImage(row.id)} />
        )}
        {row.body ? (
          <AppText
            selectable
            color={isOwn ? ownTextColor : 'text'}
            style={[styles.body, row.image && { maxWidth: imageWidth }]}
          >
            {row.body}
          </AppText>
        ) : null}
      </View>
      {row.isLastOfGroup && <MessageCaption row={row} />}
      {row.status === 'failed' && (
        <FailureActions onRetry={() => onRetry(row.id)} onDelete={() => onDelete(row.id)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  lastRow: { paddingBottom: SPACING.md },
  day: { alignSelf: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  bubble: { maxWidth: '82%', padding: 2, borderRadius: BUBBLE_RADIUS, borderWidth: 1 },
  received: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  pending: { backgroundColor: colors.accentTint },
  body: { paddingHorizontal: SPACING.md, paddingVertical: 7 },
}));
