import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/context/device-services';
import type { UnlockMethod } from '@/lib/services/security';

/** Undefined until the device answers. Read again on foreground, as system settings can change. */
export function useUnlockMethod(): UnlockMethod | undefined {
  const { security } = useDeviceServices();
  const { data, isError, isFetchedAfterMount } = useQuery({
    queryKey: ['unlock-method'],
    queryFn: () => security.getUnlockMethod(),
  });
  // The passcode prompt works with every method, so a failed read never strands the user.
  if (isError) return 'passcode';
  // A cached `none` must not offer to turn the lock off on a device that now has a passcode.
  return isFetchedAfterMount ? data : undefined;
}
