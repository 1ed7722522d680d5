import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsLocked } from '@/context/lock-state';
import type { Conversation } from '@/lib/chat/conversation';

/** Keeps `conversation` open while the user can see it, so that only seen messages count as read. */
export function useOpenConversation(conversation: Conversation): void {
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isLocked = useIsLocked();
  const isVisible = isScreenFocused && isForeground && !isLocked;

  useEffect(() => {
    if (!isVisible) return undefined;
    conversation.open();
    return () => conversation.close();
  }, [conversation, isVisible]);
}
