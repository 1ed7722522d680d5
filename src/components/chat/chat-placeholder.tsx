import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BUBBLE_RADIUS } from '@/components/chat/message-row';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { ShimmerBlock } from '@/components/ui/shimmer-block';
import { SPACING } from '@/constants/theme';
import type { ConversationState } from '@/lib/chat/conversation';
import { FORMATION_ACTION } from '@/lib/orders/links';

const EMPTY_TEXTS = {
  founder: {
    title: 'Ask us anything',
    message: "Your formation agent replies here, and we'll let you know when they do.",
  },
  agent: {
    title: 'No messages yet',
    message: 'Write to the founder about this application. They get a notification.',
  },
  notFound: {
    title: 'No chat here',
    message: 'A chat opens after you pay for an application.',
  },
  closed: {
    title: 'This chat is closed',
    message: 'The founder deleted their account, and their messages with it.',
  },
} as const;

const SKELETON_BUBBLES = [
  { width: '72%', height: 64, alignItems: 'flex-start' },
  { width: '56%', height: 42, alignItems: 'flex-end' },
  { width: '44%', height: 42, alignItems: 'flex-start' },
  { width: '66%', height: 64, alignItems: 'flex-end' },
] as const;

interface ChatPlaceholderProps {
  state: ConversationState;
  onRetry: () => unknown;
}

/** What a chat shows in place of messages: loading, failed, unavailable or empty. */
export function ChatPlaceholder({ state, onRetry }: ChatPlaceholderProps): ReactElement {
  const { details, syncError } = state;

  function renderContent(): ReactElement {
    if (syncError?.status === 404) {
      return (
        <EmptyView
          icon="chatbubbles"
          tone="neutral"
          action={FORMATION_ACTION}
          {...EMPTY_TEXTS.notFound}
        />
      );
    }
    if (details?.is_closed) {
      return <EmptyView icon="lock-closed" tone="neutral" {...EMPTY_TEXTS.closed} />;
    }
    if (details) return <EmptyView icon="chatbubbles" {...EMPTY_TEXTS[details.role]} />;
    if (syncError) {
      return <ErrorView title="Couldn't load this chat" error={syncError} onRetry={onRetry} />;
    }
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {SKELETON_BUBBLES.map(({ width, height, alignItems }) => (
          <View key={width} style={{ alignItems }}>
            <ShimmerBlock width={width} height={height} radius={BUBBLE_RADIUS} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: SPACING.lg, padding: SPACING.lg },
});
