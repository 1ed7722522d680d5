import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ALERTS_KEY } from '@/api/alerts';
import { getCompanyKey } from '@/api/companies';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { WATCHES_KEY } from '@/api/watches';
import { useAuth } from '@/context/auth';
import { useDeviceServices } from '@/context/device-services';
import { useIsLocked } from '@/context/lock-state';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { parsePushPayload, type PushPayload } from '@/lib/push-payload';

function getAffectedQueryKeys(payload: PushPayload): QueryKey[] {
  if (payload.type !== 'alert') return [[ACCOUNT_SCOPE, 'orders']];
  return [ALERTS_KEY, WATCHES_KEY, getCompanyKey(payload.company_number)];
}

/** Refetches what a push is about, and opens its screen once it is tapped and the app unlocked. */
export function usePushListeners(): void {
  const { push } = useDeviceServices();
  const { requireSignIn } = useAuth();
  const isLocked = useIsLocked();
  const queryClient = useQueryClient();
  const openAlert = useOpenAlert();
  const pendingTap = useRef<PushPayload>(null);

  function refetchAffectedQueries(payload: PushPayload): void {
    for (const queryKey of getAffectedQueryKeys(payload)) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  const handlePush = useEffectEvent((data: unknown) => {
    const payload = parsePushPayload(data);
    if (payload) refetchAffectedQueries(payload);
  });

  const openPendingTap = useEffectEvent(() => {
    const payload = pendingTap.current;
    if (!payload || isLocked) return;
    pendingTap.current = null;
    if (payload.type === 'alert') {
      openAlert({ ...payload, id: payload.alert_id });
      return;
    }
    refetchAffectedQueries(payload);
    const pathname = payload.type === 'chat' ? '/orders/[id]/chat' : '/orders/[id]';
    requireSignIn(() => router.navigate({ pathname, params: { id: payload.order_id } }));
  });

  useEffect(() => push.subscribeToPushes((data) => handlePush(data)), [push]);
  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        pendingTap.current = parsePushPayload(data);
        openPendingTap();
      }),
    [push],
  );
  useEffect(() => openPendingTap(), [isLocked]);
}
