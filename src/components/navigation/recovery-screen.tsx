import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ColorSchemeContext } from '@/context/color-scheme';

/** Replaces the app after a render error. It depends on no provider, since one may have thrown. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ColorSchemeContext value={colorScheme}>
      <ScreenLayout>
        <EmptyView
          icon="construct"
          tone="warning"
          title="Something went wrong"
          message="Duly couldn't show that screen. Everything you saved is still there."
          action={{ label: 'Restart Duly', icon: 'refresh', onPress: retry }}
        />
      </ScreenLayout>
    </ColorSchemeContext>
  );
}
