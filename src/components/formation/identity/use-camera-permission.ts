import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/context/device-services';
import type { CameraPermission } from '@/lib/services/media';

interface CameraPermissionState {
  /** Undefined until the system has answered. */
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Follows the permission, which can change in the system settings while the app is inactive. */
export function useCameraPermission(): CameraPermissionState {
  const { media } = useDeviceServices();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    const readPermission = (): void => void media.getCameraPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [media]);

  return {
    permission,
    requestPermission: () => media.requestCameraPermission().then(setPermission),
  };
}
