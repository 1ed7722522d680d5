import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeMediaService } from '@/device/media';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function resizeImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///resized.jpg' }));
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as any);
  await nativeMediaService.resizeImage({ uri: 'file:///photo.heic', width, height }, 2000);
  return { resize: context.resize, saveAsync };
}

it.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
])('limits the longer side of a %d by %d image', async (width, height, expected) => {
  expect((await resizeImage(width, height)).resize).toHaveBeenCalledWith(expected);
});

it('converts a small image to JPEG without enlarging it', async () => {
  const { resize, saveAsync } = await resizeImage(800, 600);

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the camera permission %j to %s', async (response, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as any);

  expect(await nativeMediaService.requestCameraPermission()).toBe(expected);
});

it('returns null when the library picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaService.pickImage()).toBeNull();
});

describe('at the next launch', () => {
  function createCachedFile(directoryName: string) {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create({ idempotent: true });
    const file = new File(directory, 'photo.jpg');
    file.create({ overwrite: true });
    return file;
  }

  function launchApp() {
    const fileSystem = jest.requireActual('expo-file-system');
    jest.isolateModules(() => {
      jest.doMock('expo-file-system', () => fileSystem);
      jest.requireActual('@/device/media');
    });
  }

  it.each(['Camera', 'ImagePicker'])('deletes a full-size photo in %s', (directoryName) => {
    const file = createCachedFile(directoryName);

    launchApp();

    expect(file.exists).toBe(false);
  });

  it('deletes a photo in the temporary directory', async () => {
    const { uri } = await nativeMediaService.moveToTemporaryDirectory({
      uri: createCachedFile('ImageManipulator').uri,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
    expect(new File(uri).exists).toBe(true);

    launchApp();

    expect(new File(uri).exists).toBe(false);
  });

  it("keeps an unsent chat message's resized photo", () => {
    const file = createCachedFile('ImageManipulator');

    launchApp();

    expect(file.exists).toBe(true);
  });
});
