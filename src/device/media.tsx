import { Camera, type PermissionResponse } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { CameraPreview } from '@/device/camera-preview';
import { DatePicker } from '@/device/date-picker';
import { deleteCacheDirectory, deleteFile } from '@/device/files';
import type { CameraPermission, MediaService } from '@/lib/services/media';

const JPEG_QUALITY = 0.8;
const TEMPORARY_DIRECTORY_NAME = 'temporary-photos';
/** Where expo-camera and expo-image-picker write full-size photos, on both platforms. */
const SOURCE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

// At launch, these hold only what a killed process left. The image manipulator's directory stays,
// because unsent chat messages refer to it.
[TEMPORARY_DIRECTORY_NAME, ...SOURCE_DIRECTORY_NAMES].forEach(deleteCacheDirectory);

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
    // Their bitmaps otherwise stay in memory until the next garbage collection.
    context.release();
    image.release();
    return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  },

  async moveToTemporaryDirectory(localFile) {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(localFile.uri);
    await file.move(directory);
    return { ...localFile, uri: file.uri };
  },

  deleteFile,

  // React Native's FormData streams a file that is described by this object.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
