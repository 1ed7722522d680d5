import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useColors } from '@/hooks/use-colors';

/** An opaque layer above the whole app, including its open sheets and dialogs. */
export function LockOverlay({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const page = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>{children}</View>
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
