import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/context/color-scheme';

export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}
