import { useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import type {
  CameraPermission,
  CameraPreviewProps,
  DatePickerProps,
  LocalFile,
  LocalImage,
} from '@/lib/services/media';

export function createFakeMediaService() {
  /** The URIs of the files that the app has created and not deleted. */
  const files = new Set<string>();
  let createdCount = 0;

  function createFile() {
    const uri = `file:///cache/${++createdCount}.jpg`;
    files.add(uri);
    return uri;
  }

  async function createImage(): Promise<LocalImage> {
    return { uri: createFile(), width: 4000, height: 3000 };
  }

  return {
    files,
    CameraPreview({ ref, onReady }: CameraPreviewProps) {
      useEffect(onReady, [onReady]);
      useImperativeHandle(ref, () => ({ takePhoto: createImage }));
      return null;
    },
    DatePicker: ({ isVisible, onSelect }: DatePickerProps) =>
      isVisible && <TextInput aria-label="Date" onChangeText={onSelect} />,
    getCameraPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    requestCameraPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    pickImage: jest.fn<Promise<LocalImage | null>, []>(createImage),
    resizeImage: jest.fn(async (_image: LocalImage, _maxSide: number) => ({
      uri: createFile(),
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    })),
    moveToTemporaryDirectory: jest.fn(async (file: LocalFile) => file),
    deleteFile: (uri: string) => void files.delete(uri),
    createFormPart: async (file: LocalFile) => new Blob([file.uri]),
  };
}
