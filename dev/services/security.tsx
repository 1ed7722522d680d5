import type { SecurityService } from '@/lib/services/security';

export const browserSecurityService: SecurityService = {
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
};
