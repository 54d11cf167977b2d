import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_EDGE } from '@/constants/limits';

import type { LocalFile } from './files';

const JPEG_QUALITY = 0.85;

export type PhotoSource = 'camera' | 'library';

export interface Photo extends LocalFile {
  width: number;
  height: number;
}

export type PickPhotosResult = { status: 'picked'; photos: Photo[] } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Lets the user take a photo or choose up to maxCount, and returns them as downscaled JPEG files. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickPhotosResult>;
}

/** Converts any image that the phone can decode, such as HEIC, to a JPEG within MAX_PHOTO_EDGE. */
export async function convertToJpeg(image: { uri: string; width: number; height: number }): Promise<Photo> {
  const context = ImageManipulator.manipulate(image.uri);
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
    context.resize(image.width >= image.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const rendered = await context.renderAsync();
  const { uri, width, height } = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, width, height, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', photos: await Promise.all(result.assets.slice(0, maxCount).map(convertToJpeg)) };
  },
};
