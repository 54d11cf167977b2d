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
export async function convertToJpeg(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a width and height of 0, so the decoded image supplies them.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE) {
    context.resize(original.width >= original.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const resized = await context.renderAsync();
  const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until garbage collection.
  for (const sharedObject of [original, resized, context]) sharedObject.release();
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
    // Converts sequentially, because a decoded 12-megapixel photo takes 48 MB.
    const photos: Photo[] = [];
    for (const { uri } of result.assets.slice(0, maxCount)) photos.push(await convertToJpeg(uri));
    return { status: 'picked', photos };
  },
};
