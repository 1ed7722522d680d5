import { Appearance } from 'react-native';

import type { AppearanceService } from '@/lib/services/appearance';

export const nativeAppearanceService: AppearanceService = {
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
