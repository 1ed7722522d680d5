import type { UnlockMethod, UnlockRequest, UnlockResult } from '@/lib/services/security';

export function createFakeSecurityService() {
  const items = new Map<string, string>();
  return {
    secureStore: {
      items,
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => void items.set(key, value),
      removeItem: async (key: string) => void items.delete(key),
    },
    getUnlockMethod: jest.fn(async (): Promise<UnlockMethod> => 'face_id'),
    requestUnlock: jest.fn(async (_request: UnlockRequest): Promise<UnlockResult> => 'succeeded'),
    setAppSwitcherPreviewHidden: jest.fn(async (_isHidden: boolean) => undefined),
  };
}
