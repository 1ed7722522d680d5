import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';
import type { AppearanceService } from '@/lib/services/appearance';
import type { CheckoutService } from '@/lib/services/checkout';
import type { DocumentService } from '@/lib/services/documents';
import type { MediaService } from '@/lib/services/media';
import type { PushService } from '@/lib/services/push';
import type { SecurityService } from '@/lib/services/security';

/** Everything that needs a phone's native modules. The entry point supplies the implementation. */
export interface DeviceServices {
  appearance: AppearanceService;
  checkout: CheckoutService;
  documents: DocumentService;
  media: MediaService;
  push: PushService;
  security: SecurityService;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'AppEnvironment');
}
