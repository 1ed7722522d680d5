import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootStack } from '@/components/navigation/root-stack';
import { FONT_SOURCES } from '@/constants/fonts';
import { AppLockProvider } from '@/context/app-lock';
import { AuthProvider } from '@/context/auth';
import { ConfirmationProvider } from '@/context/confirmation';
import { LiveConnectionProvider } from '@/context/live-connection';
import { PreferencesProvider } from '@/context/preferences';
import { PushProvider } from '@/context/push';
import { ServerDataProvider } from '@/context/server-data';
import { SnackbarHost, SnackbarProvider } from '@/context/snackbar';

export { RecoveryScreen as ErrorBoundary } from '@/components/navigation/recovery-screen';

// A link that opens an inner screen still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServerDataProvider>
          <SnackbarProvider>
            <AuthProvider>
              <PreferencesProvider>
                <AppLockProvider>
                  <ConfirmationProvider>
                    <PushProvider>
                      <LiveConnectionProvider>
                        <RootStack />
                        <SnackbarHost />
                      </LiveConnectionProvider>
                    </PushProvider>
                  </ConfirmationProvider>
                </AppLockProvider>
              </PreferencesProvider>
            </AuthProvider>
          </SnackbarProvider>
        </ServerDataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
