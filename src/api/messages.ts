import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/api/client';
import {
  getMessageImage,
  listMessages,
  listUnreadCounts,
  sendImageMessage,
  type ChatMessage,
  type ImageLink,
  type MessagePage,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { buildUploadOptions } from '@/api/uploads';
import { useAuth } from '@/context/auth';
import type { PageQuery } from '@/lib/chat/conversation';
import type { PendingMessage } from '@/lib/chat/pending-message';

/** A signed link lasts five minutes. */
const IMAGE_LINK_STALE_TIME_MS = 4 * 60 * 1000;

export const UNREAD_COUNTS_KEY = [ACCOUNT_SCOPE, 'orders', 'unread-counts'] as const;

export function fetchMessagePage(orderId: string, query: PageQuery): Promise<MessagePage> {
  return readData(listMessages({ path: { order_id: orderId }, query }));
}

export function uploadImageMessage(message: PendingMessage, image: Blob): Promise<ChatMessage> {
  return readData(
    sendImageMessage({
      path: { order_id: message.orderId },
      body: { id: message.id, body: message.body, image },
      ...buildUploadOptions(),
    }),
  );
}

export function useMessageImageLink(
  orderId: string,
  messageId: string,
  { isEnabled = true } = {},
): UseQueryResult<ImageLink> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'message-images', orderId, messageId],
    queryFn: ({ signal }) =>
      readData(getMessageImage({ path: { order_id: orderId, message_id: messageId }, signal })),
    enabled: isEnabled,
    staleTime: IMAGE_LINK_STALE_TIME_MS,
    gcTime: IMAGE_LINK_STALE_TIME_MS,
  });
}

/** Returns how many messages in the order's chat the user's side has not read. */
export function useUnreadCount(orderId: string): number {
  const { user } = useAuth();
  const { data } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: ({ signal }) => readData(listUnreadCounts({ signal })),
    enabled: user !== null,
  });
  return data?.find((entry) => entry.order_id === orderId)?.unread_count ?? 0;
}
