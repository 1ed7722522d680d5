import type { PushService } from '@/lib/services/push';

export const browserPushService: PushService = {};
