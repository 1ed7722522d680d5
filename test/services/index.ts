import { createFakeCheckoutService } from './checkout';
import { createFakeDocumentService } from './documents';
import { createFakeMediaService } from './media';
import { createFakePushService } from './push';
import { createFakeSecurityService } from './security';

export function createFakeServices() {
  return {
    appearance: { setSystemTheme: jest.fn() },
    checkout: createFakeCheckoutService(),
    documents: createFakeDocumentService(),
    media: createFakeMediaService(),
    push: createFakePushService(),
    security: createFakeSecurityService(),
  };
}
