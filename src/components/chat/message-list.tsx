import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { MessageImageViewer } from '@/components/chat/message-image-viewer';
import { MessageRow } from '@/components/chat/message-row';
import { IconButton } from '@/components/ui/icon-button';
import { NextPageFooter } from '@/components/ui/next-page-footer';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useConfirmation } from '@/context/confirmation';
import { createThemedStyles } from '@/hooks/use-colors';
import type { ConversationState } from '@/lib/chat/conversation';
import type { Outbox } from '@/lib/chat/outbox';
import type { ChatRow } from '@/lib/chat/rows';

/** Within this fraction of the list's height from the end, new messages scroll into view. */
const AUTOSCROLL_THRESHOLD = 0.3;

interface MessageListProps {
  rows: ChatRow[];
  outbox: Outbox;
  olderPageStatus: ConversationState['olderPageStatus'];
  onLoadOlder: () => void;
}

export function MessageList({
  rows,
  outbox,
  olderPageStatus,
  onLoadOlder,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [viewedId, setViewedId] = useState<string>();
  const viewedRow = viewedId && rows.find(({ id }) => id === viewedId);

  const lastRow = rows.at(-1);
  const lastUnsentId = lastRow?.status === 'unsent' ? lastRow.id : null;
  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToEnd({ animated: true });
  }, [lastUnsentId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(distanceToEnd > layoutMeasurement.height * AUTOSCROLL_THRESHOLD);
  }

  function openImage(id: string): void {
    // The keyboard has its own window, which can stay above a modal.
    Keyboard.dismiss();
    setViewedId(id);
  }

  async function confirmDeletion(id: string): Promise<void> {
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete this message?',
      message: "It wasn't sent, and you can't get it back.",
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) outbox.remove(id);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.image ? 'image' : 'text')}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            onOpenImage={openImage}
            onRetry={(id) => outbox.retry(id)}
            onDelete={confirmDeletion}
          />
        )}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {/* Drawn over the list: a header that comes and goes would shift the messages. */}
      <View style={styles.olderPageStatus}>
        <NextPageFooter
          isLoading={olderPageStatus === 'loading'}
          hasFailed={olderPageStatus === 'failed'}
          onRetry={onLoadOlder}
        />
      </View>
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          color="accent"
          size={22}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={styles.jumpButton}
        />
      )}
      {viewedRow && <MessageImageViewer row={viewedRow} onClose={() => setViewedId(undefined)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  olderPageStatus: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
  jumpButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
