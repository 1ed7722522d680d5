import type { AppearanceService } from '@/lib/services/appearance';

export const browserAppearanceService: AppearanceService = {
  setSystemTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
