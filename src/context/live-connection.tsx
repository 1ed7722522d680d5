import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { AGENT_QUEUE_KEY } from '@/api/agent-queue';
import { buildApiUrl } from '@/api/client';
import { fetchMessagePage, UNREAD_COUNTS_KEY, uploadImageMessage } from '@/api/messages';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useAuth } from '@/context/auth';
import { useDeviceServices } from '@/context/device-services';
import { useSnackbar } from '@/context/snackbar';
import { ChatClient } from '@/lib/chat/chat-client';

const ChatClientContext = createContext<ChatClient | null>(null);

function useSessionClient(): ChatClient | null {
  const { token, accountStorage } = useAuth();
  const { media } = useDeviceServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    if (!token) return null;
    const invalidate = (queryKey: readonly string[]): void =>
      void queryClient.invalidateQueries({ queryKey });
    return new ChatClient({
      url: buildApiUrl('/ws').replace(/^http/, 'ws'),
      token,
      storage: accountStorage,
      fetchPage: fetchMessagePage,
      uploadImage: async (message, { file }) =>
        uploadImageMessage(message, await media.createFormPart(file)),
      deleteFile: (uri) => media.deleteFile(uri),
      // Refetching the account brings the new role, or the 401 that signs the user out.
      onSessionChanged: () => invalidate([ACCOUNT_SCOPE]),
      onOrdersChanged: () => invalidate([ACCOUNT_SCOPE, 'orders']),
      onUnreadCountsChanged: () => [UNREAD_COUNTS_KEY, AGENT_QUEUE_KEY].forEach(invalidate),
      onStorageError: () =>
        showSnackbar({ message: "Couldn't keep unsent messages on this device." }),
    });
  }, [token, accountStorage, media, queryClient, showSnackbar]);
}

/** Keeps `client` connected while the app is in the foreground and online. */
function followAppState(client: ChatClient): () => void {
  function applyAppState(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) client.connection.start();
    else client.connection.stop();
  }
  const unsubscribeFromFocus = focusManager.subscribe(applyAppState);
  const unsubscribeFromNetwork = onlineManager.subscribe(applyAppState);
  void client.restore();
  applyAppState();
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    client.connection.stop();
  };
}

/** Holds one socket while signed in, for chat and for refreshing orders as they change. */
export function LiveConnectionProvider({ children }: PropsWithChildren): ReactElement {
  const client = useSessionClient();
  const previousClient = useRef(client);

  useEffect(() => {
    if (previousClient.current !== client) previousClient.current?.discard();
    previousClient.current = client;
    return client ? followAppState(client) : undefined;
  }, [client]);

  return <ChatClientContext value={client}>{children}</ChatClientContext>;
}

/** Returns the session's chat client, or null while signed out. */
export function useChatClient(): ChatClient | null {
  return use(ChatClientContext);
}
