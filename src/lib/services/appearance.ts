export interface AppearanceService {
  /** Makes the system's own pickers, dialogs and keyboard follow the theme chosen in the app. */
  setSystemTheme(theme: 'system' | 'light' | 'dark'): void;
}
