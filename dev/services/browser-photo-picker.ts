import { photoPicker, type PhotoPicker } from '@/services/photo-picker';

/** expo-image-picker always grants the camera on the web, so this one follows the browser's own permission. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const isDenied = source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
    return isDenied ? { status: 'denied' } : photoPicker.pickPhotos(source, maxCount);
  },
};
