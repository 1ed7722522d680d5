import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { ALERTS_KEY } from '@/api/alerts';
import { WATCHES_KEY } from '@/api/watches';

const REFETCH_INTERVAL_MS = 60_000;

/**
 * Refetches the watchlist and the alerts when the screen gains focus, and periodically while it is
 * in view: no push announces a completed check, and a device may not allow pushes at all.
 */
export function useMonitoringRefetch(): void {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      function refetchQueries(): void {
        if (!focusManager.isFocused()) return;
        for (const queryKey of [WATCHES_KEY, ALERTS_KEY]) {
          void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
        }
      }

      refetchQueries();
      const timer = setInterval(refetchQueries, REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient]),
  );
}
