import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import * as v from 'valibot';

import { useUpdatePreferences } from '@/api/account';
import type { Account } from '@/api/generated';
import { useAuth } from '@/context/auth';
import { ColorSchemeContext } from '@/context/color-scheme';
import { useDeviceServices } from '@/context/device-services';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRequiredContext } from '@/hooks/use-required-context';
import { readStoredValue } from '@/lib/stored-value';

export type Theme = Account['theme'];

const THEME_KEY = 'theme';

const themeChoiceSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  /** False for a choice made on this device that the account does not have yet. */
  isSynced: v.boolean(),
});
type ThemeChoice = v.InferOutput<typeof themeChoiceSchema>;

const DEFAULT_CHOICE: ThemeChoice = { theme: 'system', isSynced: true };

interface Preferences {
  theme: Theme;
  setTheme: (theme: Theme) => void;
}

const PreferencesContext = createContext<Preferences | null>(null);

/** Provides the theme, and renders `children` once the stored one has been read. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useDeviceServices();
  const { user } = useAuth();
  const isOnline = useIsOnline();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { mutate: updatePreferences } = useUpdatePreferences();
  const [choice, setChoice] = useState<ThemeChoice>();
  const [lastAccountTheme, setLastAccountTheme] = useState<Theme>();
  const isSignedIn = user !== null;

  if (choice && user?.theme !== lastAccountTheme) {
    setLastAccountTheme(user?.theme);
    if (user && choice.isSynced) setChoice({ theme: user.theme, isSynced: true });
  }

  useEffect(() => {
    void readStoredValue(AsyncStorage, THEME_KEY, themeChoiceSchema).then((storedChoice) =>
      setChoice(storedChoice ?? DEFAULT_CHOICE),
    );
  }, []);

  useEffect(() => {
    if (!choice) return;
    appearance.setSystemTheme(choice.theme);
    void AsyncStorage.setItem(THEME_KEY, JSON.stringify(choice));
  }, [appearance, choice]);

  useEffect(() => {
    if (!choice || choice.isSynced || !isSignedIn || !isOnline) return;
    const markSynced = (): void =>
      setChoice((current) => (current === choice ? { ...choice, isSynced: true } : current));
    updatePreferences({ theme: choice.theme }, { onSuccess: markSynced });
  }, [choice, isSignedIn, isOnline, updatePreferences]);

  if (!choice) return null;
  const preferences: Preferences = {
    theme: choice.theme,
    setTheme: (theme) => setChoice({ theme, isSynced: false }),
  };
  return (
    <PreferencesContext value={preferences}>
      <ColorSchemeContext value={choice.theme === 'system' ? systemScheme : choice.theme}>
        {children}
      </ColorSchemeContext>
    </PreferencesContext>
  );
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
