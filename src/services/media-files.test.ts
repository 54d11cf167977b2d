import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';

import { getUserCacheDirectory } from './files';
import { deviceMediaFiles } from './media-files';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-video', () => ({}));

const FILE_URL = 'https://medley.test/files/output.wav?signature=first';
const EXPORTED_FILE = { url: FILE_URL, name: 'Rain.wav' };

const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => {
  getUserCacheDirectory().delete();
  jest.clearAllMocks();
  downloadFileAsync.mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write('content');
    return file;
  });
});

it('downloads a file once when its signature changes', async () => {
  await deviceMediaFiles.cacheFile(FILE_URL);

  const uri = await deviceMediaFiles.cacheFile(FILE_URL.replace('first', 'second'));

  expect(await new File(uri).text()).toBe('content');
  expect(downloadFileAsync).toHaveBeenCalledTimes(1);
});

it('does not cache an interrupted download', async () => {
  downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
    new File(destination.uri).write('cont');
    throw new Error('connection reset');
  });
  await expect(deviceMediaFiles.cacheFile(FILE_URL)).rejects.toThrow('connection reset');

  const uri = await deviceMediaFiles.cacheFile(FILE_URL);

  expect(await new File(uri).text()).toBe('content');
});

it('numbers a file name that exists in the picked directory', async () => {
  const directory = getUserCacheDirectory().createDirectory('picked');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await deviceMediaFiles.saveToDirectory(EXPORTED_FILE);

  await deviceMediaFiles.saveToDirectory(EXPORTED_FILE);

  expect(directory.list().map(({ name }) => name)).toEqual(['Rain.wav', 'Rain-2.wav']);
});

it('creates no gallery asset without the permission', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as PermissionResponse);

  expect(await deviceMediaFiles.saveToGallery(EXPORTED_FILE)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
