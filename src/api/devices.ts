import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDevice } from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useAuth } from '@/context/auth';
import { useDeviceServices } from '@/context/device-services';

export const DEVICE_KEY = [ACCOUNT_SCOPE, 'device'];
const REGISTRATION_RETRY_COUNT = 3;

/**
 * Tells the server this device's push token, or that it has none. The request is idempotent, and
 * is a query so that it repeats on foreground and on reconnect.
 */
export function useDeviceRegistration(): { isTokenMissing: boolean } {
  const queryClient = useQueryClient();
  const { push } = useDeviceServices();
  const { user } = useAuth();

  const { data } = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: async ({ signal }) => {
      const isGranted = (await push.getPermission()) === 'granted';
      const token = isGranted ? await push.getToken() : null;
      // A provider's failure is not a withdrawal: the token that the server holds may still work.
      if (isGranted && token === null) return { isTokenMissing: true };
      await registerDevice({ body: { platform: push.platform, push_token: token }, signal });
      return { isTokenMissing: false };
    },
    enabled: user !== null,
    retry: REGISTRATION_RETRY_COUNT,
  });

  useEffect(
    () =>
      push.subscribeToTokenChanges(
        () => void queryClient.invalidateQueries({ queryKey: DEVICE_KEY }),
      ),
    [push, queryClient],
  );

  return data ?? { isTokenMissing: false };
}
