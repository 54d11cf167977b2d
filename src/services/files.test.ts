import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles, getUserCacheDirectory } from './files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('describes a file as React Native’s FormData expects', async () => {
  const formFile = await deviceFiles.createFormFile({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(formFile).toEqual({ uri: 'file:///a.pdf', name: 'a.pdf', type: 'application/pdf' });
});

it('shares the latest text under a name that was shared before', async () => {
  await deviceFiles.shareTextFile({ name: 'Summary.txt', mimeType: 'text/plain', text: 'A longer first text' });

  await deviceFiles.shareTextFile({ name: 'Summary.txt', mimeType: 'text/plain', text: 'Second' });

  expect(await new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').text()).toBe('Second');
});

it('deletes the user’s cached files', async () => {
  const file = new File(getUserCacheDirectory(), 'image.jpg');
  file.write('content');

  await deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('deletes the document picker’s copies', async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();

  await deviceFiles.deleteCachedFiles();

  expect(directory.exists).toBe(false);
});
