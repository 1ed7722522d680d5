import { useEffect, useState, useSyncExternalStore } from 'react';

import { useUpdateOrder } from '@/api/orders';
import { useAuth } from '@/context/auth';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  AnswerQueue,
  getAnswerStorageKey,
  type PendingAnswers,
} from '@/lib/formation/answer-queue';

interface LoadedQueue {
  queue: AnswerQueue;
  pendingAnswers: PendingAnswers[];
}

/** Returns the order's queue once its stored answers are loaded, and saves them when online. */
export function useAnswerQueue(orderId: string): LoadedQueue | null {
  const { accountStorage } = useAuth();
  const { mutateAsync: saveAnswers } = useUpdateOrder(orderId);
  const [queue] = useState(
    () => new AnswerQueue(accountStorage, getAnswerStorageKey(orderId), saveAnswers),
  );
  const pendingAnswers = useSyncExternalStore(queue.subscribe, queue.getEntries);
  const [isLoaded, setIsLoaded] = useState(false);
  const isOnline = useIsOnline();

  useEffect(() => {
    void queue.load().finally(() => setIsLoaded(true));
  }, [queue]);

  useEffect(() => {
    if (isLoaded && isOnline) void queue.flush();
  }, [isLoaded, isOnline, queue]);

  return isLoaded ? { queue, pendingAnswers } : null;
}
