import type { DeviceServices } from '@/context/device-services';
import { nativeAppearanceService } from '@/device/appearance';
import { nativeCheckoutService } from '@/device/checkout';
import { nativeDocumentService } from '@/device/documents';
import { nativeMediaService } from '@/device/media';
import { nativePushService } from '@/device/push';
import { nativeSecurityService } from '@/device/security';

export const nativeServices: DeviceServices = {
  appearance: nativeAppearanceService,
  checkout: nativeCheckoutService,
  documents: nativeDocumentService,
  media: nativeMediaService,
  push: nativePushService,
  security: nativeSecurityService,
};
