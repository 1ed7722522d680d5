import type { DeviceServices } from '@/context/device-services';

import { browserAppearanceService } from './appearance';
import { browserCheckoutService } from './checkout';
import { browserDocumentService } from './documents';
import { browserMediaService } from './media';
import { browserPushService } from './push';
import { browserSecurityService } from './security';

export const browserServices: DeviceServices = {
  appearance: browserAppearanceService,
  checkout: browserCheckoutService,
  documents: browserDocumentService,
  media: browserMediaService,
  push: browserPushService,
  security: browserSecurityService,
};
