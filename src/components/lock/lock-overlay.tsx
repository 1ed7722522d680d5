import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ColorSchemeContext } from '@/context/color-scheme';
import { useColors } from '@/hooks/use-colors';

/** An opaque layer above the whole app, including its open sheets and dialogs. */
export function LockOverlay({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';

  // At launch this is the first screen, and the navigator that hides the splash is not mounted.
  useEffect(() => SplashScreen.hide(), []);

  const page = (
    <View testID="lock-overlay" style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
  // iOS cannot present a Modal while another is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{page}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="Lock screen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {page}
    </Modal>
  );
}
