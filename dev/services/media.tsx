import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CameraPermission, MediaService } from '@/lib/services/media';

import { CameraPreview } from './camera-preview';
import { DatePicker } from './date-picker';

/** Set this localStorage key to `blocked` to see the app as it is when the camera is denied. */
const PERMISSION_KEY = 'preview.cameraPermission';

async function getCameraPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as CameraPermission;
}

export const browserMediaService: MediaService = {
  CameraPreview,
  DatePicker,
  getCameraPermission,

  requestCameraPermission() {
    localStorage.setItem(PERMISSION_KEY, localStorage.getItem(PERMISSION_KEY) ?? 'granted');
    return getCameraPermission();
  },

  async pickImage() {
    return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0] ?? null;
  },

  async resizeImage({ uri }, maxSide) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), name: 'photo.jpg', mimeType: blob.type };
  },

  moveToTemporaryDirectory: async (file) => file,

  deleteFile: (uri) => URL.revokeObjectURL(uri),

  async createFormPart({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },
};
