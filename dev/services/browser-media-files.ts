import type { MediaExport, MediaFiles } from '@/services/media-files';
import { getStoredFileName } from '@/utils/media';

const CACHE_NAME = 'media';

/** A file keeps its object URL, as it keeps its path on a phone. */
const objectUrlsByName = new Map<string, string>();

async function cacheFile(url: string): Promise<string> {
  const name = getStoredFileName(url);
  const cache = await caches.open(CACHE_NAME);
  let response = await cache.match(`/${name}`);
  if (!response) {
    // An <img> may have put the response into the HTTP cache without its CORS header.
    response = await fetch(url, { cache: 'no-store' });
    if (!response.ok) throw new Error(`GET ${name}: HTTP ${response.status}`);
    await cache.put(`/${name}`, response.clone());
  }
  const objectUrl = objectUrlsByName.get(name) ?? URL.createObjectURL(await response.blob());
  objectUrlsByName.set(name, objectUrl);
  return objectUrl;
}

async function downloadFile({ url, name }: MediaExport) {
  const link = document.createElement('a');
  link.href = await cacheFile(url);
  link.download = name;
  link.click();
  return 'saved' as const;
}

export const browserMediaFiles: MediaFiles = {
  cacheFile,
  async cacheVideoPoster(url) {
    const video = document.createElement('video');
    video.src = await cacheFile(url);
    video.currentTime = 0.01;
    await new Promise((resolve, reject) => Object.assign(video, { onseeked: resolve, onerror: reject }));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
  async deleteCachedFile(url) {
    await (await caches.open(CACHE_NAME)).delete(`/${getStoredFileName(url)}`);
  },
  saveToGallery: downloadFile,
  saveToDirectory: downloadFile,
  async shareFile({ name }) {
    window.alert(`The phone’s share sheet would open with ${name}.`);
  },
};
