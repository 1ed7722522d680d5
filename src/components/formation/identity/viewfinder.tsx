import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FramingGuide } from '@/components/formation/identity/framing-guide';
import { PHOTO_KINDS, type PhotoKind } from '@/components/formation/identity/photo-kinds';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/context/device-services';
import { createThemedStyles } from '@/hooks/use-colors';
import type { CameraHandle, LocalImage } from '@/lib/services/media';

interface ViewfinderProps {
  kind: PhotoKind;
  isBusy: boolean;
  onCapture: (takePhoto: () => Promise<LocalImage | undefined>) => void;
  onOpenLibrary: () => void;
}

export function Viewfinder({
  kind,
  isBusy,
  onCapture,
  onOpenLibrary,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { CameraPreview } = useDeviceServices().media;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState(PHOTO_KINDS[kind].facing);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const isDisabled = isBusy || status !== 'ready';

  return (
    <>
      <View style={styles.picture}>
        <CameraPreview
          ref={cameraRef}
          facing={facing}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        <FramingGuide kind={kind} />
      </View>
      {status === 'failed' ? (
        <Banner
          tone="error"
          message="The camera didn’t start. Choose a photo from your library instead."
        />
      ) : (
        <AppText color="textSecondary" isCentered>
          {PHOTO_KINDS[kind].instruction}
        </AppText>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="images-outline"
          label="Choose from library"
          size={26}
          disabled={isBusy}
          onPress={onOpenLibrary}
        />
        <SpringPressable
          aria-label="Take photo"
          haptic="impact"
          pressedScale={PRESSED_SCALES.icon}
          disabled={isDisabled}
          onPress={() => onCapture(async () => cameraRef.current?.takePhoto())}
          style={styles.shutter}
        >
          <View style={[styles.shutterDisc, isDisabled && styles.disabledDisc]} />
        </SpringPressable>
        <IconButton
          icon="camera-reverse-outline"
          label="Switch camera"
          size={28}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    flex: 1,
    minHeight: 240,
    borderRadius: RADII.header,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutter: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.text },
  disabledDisc: { backgroundColor: colors.outline },
}));
