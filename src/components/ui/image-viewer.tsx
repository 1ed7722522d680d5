import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { IconButton } from '@/components/ui/icon-button';
import { ZoomableView } from '@/components/ui/zoomable-view';
import { BAR_MAX_FONT_SCALE, COLORS, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/color-scheme';

export interface ViewerImage {
  /** Undefined while the link to the image is being fetched. */
  uri: string | undefined;
  /** The link could not be fetched. */
  hasFailed?: boolean;
  /** The title, which is also the image's accessible name. */
  label: string;
}

interface ImageViewerProps {
  /** Null while the viewer is closed. */
  image: ViewerImage | null;
  onClose: () => void;
}

/** Shows a private image full screen, dark in both themes. The image is never cached on disk. */
export function ImageViewer({ image, onClose }: ImageViewerProps): ReactElement | null {
  if (!image) return null;
  return (
    <Modal
      aria-label={image.label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        {/* A modal is a separate native window, so its gestures need their own root. */}
        <GestureHandlerRootView style={styles.page}>
          <ZoomableView
            onDismiss={onClose}
            renderControls={(toggleZoom) => (
              <ViewerBar title={image.label} onClose={onClose} onToggleZoom={toggleZoom} />
            )}
          >
            <FittedImage key={image.uri} {...image} />
          </ZoomableView>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

function FittedImage({ uri, label, hasFailed }: ViewerImage): ReactElement {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (hasFailed || status === 'failed') {
    return (
      <EmptyView
        icon="image"
        tone="neutral"
        title="Couldn't load this photo"
        message="Check your connection, then open it again."
      />
    );
  }
  return (
    <View style={styles.content}>
      {status === 'loading' && <ActivityIndicator aria-label="Loading" color={COLORS.dark.text} />}
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          draggable={false}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

interface ViewerBarProps {
  title: string;
  onClose: () => void;
  onToggleZoom: () => void;
}

function ViewerBar({ title, onClose, onToggleZoom }: ViewerBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="expand" label="Zoom in or out" size={22} onPress={onToggleZoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'black' },
  content: { flex: 1, justifyContent: 'center' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    backgroundColor: COLORS.dark.scrim,
  },
  title: { flex: 1 },
});
