import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

interface Size {
  width: number;
  height: number;
}

/** As documented, resize keeps the aspect ratio when it is given one dimension. */
function createContext(originalSize: Size) {
  let size = originalSize;
  return {
    resize({ width, height = 0 }: Partial<Size>) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    async renderAsync() {
      const renderedSize = size;
      const saveAsync = async ({ format }: { format: string }) => ({ ...renderedSize, uri: `file:///saved.${format}` });
      return { ...renderedSize, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  } as unknown as ImageManipulatorContext;
}

function pickHeicPhoto(decodedSize: Size, reportedSize = decodedSize) {
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(createContext(decodedSize));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///IMG_0001.heic', mimeType: 'image/heic', ...reportedSize }],
  });
  return photoPicker.pickPhotos('library', 1);
}

it('converts a 4032 × 3024 HEIC photo to a downscaled JPEG', async () => {
  expect(await pickHeicPhoto({ width: 4032, height: 3024 })).toEqual({
    status: 'picked',
    photos: [{ uri: 'file:///saved.jpeg', name: 'photo.jpg', mimeType: 'image/jpeg', width: 1568, height: 1176 }],
  });
});

it('limits the height of a portrait photo', async () => {
  const result = await pickHeicPhoto({ width: 3024, height: 4032 });

  expect(result).toMatchObject({ photos: [{ width: 1176, height: 1568 }] });
});

it('downscales a photo whose size the picker reports as 0', async () => {
  const result = await pickHeicPhoto({ width: 4032, height: 3024 }, { width: 0, height: 0 });

  expect(result).toMatchObject({ photos: [{ width: 1568, height: 1176 }] });
});

it('does not upscale a small photo', async () => {
  const result = await pickHeicPhoto({ width: 800, height: 600 });

  expect(result).toMatchObject({ photos: [{ width: 800, height: 600 }] });
});

it('returns denied without the camera permission', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.CameraPermissionResponse);

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});
