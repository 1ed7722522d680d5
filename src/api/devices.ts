import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDevice } from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useAuth } from '@/context/auth';
import { useDeviceServices } from '@/context/device-services';
import type { PushPermission } from '@/lib/services/push';

const REGISTRATION_RETRY_COUNT = 3;

/**
 * Tells the server this device's push token, or that it has none. The request is idempotent, and
 * is a query so that it repeats on foreground and on reconnect.
 */
export function useDeviceRegistration(permission: PushPermission | undefined): {
  isTokenMissing: boolean;
} {
  const { push } = useDeviceServices();
  const { user } = useAuth();
  const isEnabled = user !== null && permission !== undefined;

  const { data, refetch } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'device', user?.id, permission],
    queryFn: async ({ signal }) => {
      const isGranted = permission === 'granted';
      const token = isGranted ? await push.getToken() : null;
      // A provider's failure is not a withdrawal: the token that the server holds may still work.
      if (isGranted && token === null) return { isTokenMissing: true };
      await registerDevice({ body: { platform: push.platform, push_token: token }, signal });
      return { isTokenMissing: false };
    },
    enabled: isEnabled,
    retry: REGISTRATION_RETRY_COUNT,
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    return push.subscribeToTokenChanges(() => void refetch());
  }, [isEnabled, push, refetch]);

  return data ?? { isTokenMissing: false };
}
