import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/lib/services/media';

export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto called before the camera mounted');
      return cameraRef.current.takePictureAsync({ exif: false });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
