import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';

import { getStoredFileName } from '@/utils/media';

import { getUserCacheDirectory } from './files';

const POSTER_WIDTH = 960;

export interface MediaExport {
  /** A signed URL. */
  url: string;
  /** The name that the user sees. */
  name: string;
}

export type SaveResult = 'saved' | 'denied' | 'cancelled';

/** Keeps the server's files on the device. A file is cached by its name, so it outlives its signed URL. */
export interface MediaFiles {
  /** Returns the local URI of the file, and downloads it the first time. */
  cacheFile(url: string): Promise<string>;
  /** Returns the local URI of the video's first frame. */
  cacheVideoPoster(url: string): Promise<string>;
  deleteCachedFile(url: string): Promise<void>;
  saveToGallery(file: MediaExport): Promise<SaveResult>;
  /** Saves into a directory that the user picks. The gallery of iOS takes no audio. */
  saveToDirectory(file: MediaExport): Promise<SaveResult>;
  shareFile(file: MediaExport): Promise<void>;
}

/** Returns the directory with the cached file and everything derived from it. */
function getCacheDirectory(url: string): Directory {
  const directory = new Directory(getUserCacheDirectory(), getStoredFileName(url));
  directory.create({ idempotent: true });
  return directory;
}

async function downloadFile(url: string): Promise<File> {
  const directory = getCacheDirectory(url);
  const file = new File(directory, getStoredFileName(url));
  if (!file.exists) {
    // Only a complete download gets the name that marks it as cached.
    const download = await File.downloadFileAsync(url, new File(directory, randomUUID()));
    await download.move(file, { overwrite: true });
  }
  return file;
}

async function createNamedCopy({ url, name }: MediaExport): Promise<File> {
  const copy = new File(getCacheDirectory(url), name);
  await (await downloadFile(url)).copy(copy, { overwrite: true });
  return copy;
}

/** Returns name, or name with a number if directory contains it. On iOS, createFile throws for an existing name. */
function findUnusedName(directory: Directory, name: string): string {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let number = 2; existingNames.has(unusedName); number++) unusedName = name.replace(/\.\w+$/, `-${number}$&`);
  return unusedName;
}

async function renderFirstFrame(videoUri: string): Promise<File> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync(0, { maxWidth: POSTER_WIDTH });
    if (!frame) throw new Error('video has no frame at time 0');
    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync();
    for (const sharedObject of [image, context, frame]) sharedObject.release();
    return new File(uri);
  } finally {
    player.release();
  }
}

export const deviceMediaFiles: MediaFiles = {
  cacheFile: async (url) => (await downloadFile(url)).uri,
  async cacheVideoPoster(url) {
    const poster = new File(getCacheDirectory(url), 'video-poster.jpg');
    if (!poster.exists) {
      const frame = await renderFirstFrame((await downloadFile(url)).uri);
      await frame.move(poster, { overwrite: true });
    }
    return poster.uri;
  },
  deleteCachedFile: async (url) => getCacheDirectory(url).delete(),
  async saveToGallery(file) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return 'denied';
    await Asset.create((await createNamedCopy(file)).uri);
    return 'saved';
  },
  async saveToDirectory({ url, name }) {
    const source = await downloadFile(url);
    // The picker rejects when the user dismisses it.
    const directory = await Directory.pickDirectoryAsync().catch(() => undefined);
    if (!directory) return 'cancelled';
    directory.createFile(findUnusedName(directory, name), source.type).write(await source.bytes());
    return 'saved';
  },
  async shareFile(file) {
    const copy = await createNamedCopy(file);
    await Sharing.shareAsync(copy.uri, { mimeType: copy.type });
  },
};
