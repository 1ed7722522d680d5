import * as SecureStore from 'expo-secure-store';

import type { SecurityService } from '@/lib/services/security';

export const nativeSecurityService: SecurityService = {
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
};
