import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';

const USER_DIRECTORY_NAME = 'user';
/** The cache directories in which Expo's modules leave picked documents, photos and recordings. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera', 'Audio', 'ExpoAudio'];

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Returns the value that FormData sends as the content of `file`. */
  createFormFile(file: LocalFile): Promise<Blob>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes every file and image that the app has cached for the signed-in user. */
  deleteCachedFiles(): Promise<void>;
}

/** Returns the directory that deleteCachedFiles empties. */
export function getUserCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, USER_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const deviceFiles: Files = {
  async createFormFile({ uri, name, mimeType }) {
    // React Native's FormData reads a file from this descriptor, which its types do not declare.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(getUserCacheDirectory(), name);
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async deleteCachedFiles() {
    for (const name of [USER_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
