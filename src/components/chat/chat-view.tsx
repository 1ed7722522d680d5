import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatPlaceholder } from '@/components/chat/chat-placeholder';
import { ChatStatusBanner } from '@/components/chat/chat-status-banner';
import { Composer } from '@/components/chat/composer';
import { MessageList } from '@/components/chat/message-list';
import { useOpenConversation } from '@/components/chat/use-open-conversation';
import { TopBar } from '@/components/navigation/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useObservable } from '@/hooks/use-observable';
import type { ChatClient } from '@/lib/chat/chat-client';
import type { ChatRole } from '@/lib/chat/frames';
import { buildRows } from '@/lib/chat/rows';

interface ChatViewProps {
  client: ChatClient;
  orderId: string;
}

/** An order's chat, for its founder and for agents. */
export function ChatView({ client, orderId }: ChatViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const conversation = client.getConversation(orderId);
  const state = useObservable(conversation.state);
  const pending = useObservable(client.outbox.messages);
  useOpenConversation(conversation);

  const { details, syncError } = state;
  const rows = buildRows(
    state,
    pending.filter((message) => message.orderId === orderId),
  );
  const isLoading = !details && !syncError;
  const isAvailable = syncError?.status !== 404 && !details?.is_closed;
  const hasRows = rows.length > 0 && isAvailable && !isLoading;

  return (
    // The composer's own bottom inset lies under the open keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScreenLayout
        header={
          <TopBar
            title={details?.company_name ?? 'Chat'}
            trailing={details && <ApplicationButton orderId={orderId} role={details.role} />}
          />
        }
      >
        {isAvailable && (details !== null || hasRows) && (
          <ChatStatusBanner
            connection={client.connection}
            hasSyncFailed={syncError !== null}
            onRetry={() => conversation.sync()}
          />
        )}
        {hasRows ? (
          <MessageList
            // The list starts again at the end when the history arrives after unsent messages.
            key={details ? 'loaded' : 'unsent-only'}
            rows={rows}
            outbox={client.outbox}
            olderPageStatus={state.olderPageStatus}
            onLoadOlder={() => void conversation.loadOlderPage()}
          />
        ) : (
          <ChatPlaceholder state={state} onRetry={() => conversation.sync()} />
        )}
        {isAvailable && (
          <Composer
            drafts={client.drafts}
            orderId={orderId}
            onSend={() => client.sendDraft(orderId)}
          />
        )}
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

/** A notification opens the chat directly, with no application screen to go back to. */
function ApplicationButton({ orderId, role }: { orderId: string; role: ChatRole }): ReactElement {
  const pathname = role === 'agent' ? '/agent/[id]' : '/orders/[id]';
  return (
    <IconButton
      icon="document-text-outline"
      label="View application"
      size={22}
      onPress={() => router.dismissTo({ pathname, params: { id: orderId } })}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
