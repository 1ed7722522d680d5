import { useState, type ReactElement, type ReactNode } from 'react';

import { setApiUrl } from '@/api/client';
import { DeviceServicesContext, type DeviceServices } from '@/context/device-services';
import { FontScaleContext } from '@/context/font-scale';

export interface AppEnvironmentProps {
  apiUrl: string;
  services: DeviceServices;
  fontScale?: number;
  children: ReactNode;
}

/** Connects the app to what its entry point hands in: a server and the device's services. */
export function AppEnvironment({
  apiUrl,
  services,
  fontScale = 1,
  children,
}: AppEnvironmentProps): ReactElement {
  // An initializer runs before the children's effects, which send the first requests.
  useState(() => setApiUrl(apiUrl));
  return (
    <DeviceServicesContext value={services}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </DeviceServicesContext>
  );
}
