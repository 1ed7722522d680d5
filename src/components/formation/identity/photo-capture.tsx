import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { CameraAccess } from '@/components/formation/identity/camera-access';
import { PHOTO_KINDS, type PhotoKind } from '@/components/formation/identity/photo-kinds';
import { useCameraPermission } from '@/components/formation/identity/use-camera-permission';
import { Viewfinder } from '@/components/formation/identity/viewfinder';
import { TopBar } from '@/components/navigation/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { ButtonRow } from '@/components/ui/button-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/context/device-services';
import { useColors } from '@/hooks/use-colors';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { prepareImageUpload } from '@/lib/images';
import type { LocalFile, LocalImage } from '@/lib/services/media';

interface PhotoCaptureProps {
  kind: PhotoKind;
  /** The photo under review. Its owner deletes it. */
  file: LocalFile | null;
  onFileChange: (file: LocalFile | null) => void;
  onAccept: () => void;
  onClose: () => void;
}

/** The full-screen camera, with the library as its alternative, then a preview to accept. */
export function PhotoCapture({
  kind,
  file,
  onFileChange,
  onAccept,
  onClose,
}: PhotoCaptureProps): ReactElement {
  const { media } = useDeviceServices();
  const colors = useColors();
  const contentPadding = useContentPadding();
  const isMounted = useIsMounted();
  const { permission, requestPermission } = useCameraPermission();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const { title, previewQuestion } = PHOTO_KINDS[kind];

  async function preparePhoto(image: LocalImage): Promise<void> {
    const photo = await media.moveToTemporaryDirectory(await prepareImageUpload(media, image));
    if (isMounted()) onFileChange(photo);
    else media.deleteFile(photo.uri);
  }

  async function acquirePhoto(
    getImage: () => Promise<LocalImage | null | undefined>,
  ): Promise<void> {
    setStatus('busy');
    try {
      const image = await getImage();
      if (image) await preparePhoto(image);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  function renderSource(): ReactNode {
    const openLibrary = (): Promise<void> => acquirePhoto(media.pickImage);
    if (permission === 'granted')
      return (
        <Viewfinder
          kind={kind}
          isBusy={status === 'busy'}
          onCapture={acquirePhoto}
          onOpenLibrary={openLibrary}
        />
      );
    return (
      permission && (
        <CameraAccess
          isBlocked={permission === 'blocked'}
          onRequest={requestPermission}
          onOpenLibrary={openLibrary}
        />
      )
    );
  }

  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScreenLayout header={<TopBar title={title} dismissKind="close" onDismiss={onClose} />}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {status === 'failed' && (
            <Banner
              tone="error"
              message="We couldn’t read that photo. Try again, or choose another."
            />
          )}
          {file ? (
            <>
              <Image
                source={file.uri}
                accessibilityLabel={`${title} preview`}
                contentFit="contain"
                cachePolicy="none"
                style={[styles.preview, { backgroundColor: colors.inset }]}
              />
              <AppText variant="heading" isCentered>
                {previewQuestion}
              </AppText>
              <ButtonRow>
                <ActionButton
                  label="Retake"
                  variant="secondary"
                  onPress={() => onFileChange(null)}
                />
                <ActionButton label="Use photo" onPress={onAccept} />
              </ButtonRow>
            </>
          ) : (
            renderSource()
          )}
        </ScrollView>
      </ScreenLayout>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  preview: { flex: 1, minHeight: 240, borderRadius: RADII.header },
});
