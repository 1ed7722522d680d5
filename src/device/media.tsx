import { Camera, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { CameraPreview } from '@/device/camera-preview';
import { DatePicker } from '@/device/date-picker';
import type { CameraPermission, MediaService } from '@/lib/services/media';

const JPEG_QUALITY = 0.8;

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

export const nativeMediaService: MediaService = {
  CameraPreview,
  DatePicker,
  getCameraPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () =>
    toCameraPermission(await Camera.requestCameraPermissionsAsync()),

  async pickImage() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: false });
    return result.assets?.[0] ?? null;
  },

  async resizeImage({ uri, width, height }, maxSide) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxSide) {
      context.resize(width >= height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  },

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  // React Native's FormData streams a file that is described by this object.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
