import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'Lease.pdf' };

function pickAsset(details: object) {
  const asset = { ...FILE, lastModified: 0, ...details } as DocumentPickerAsset;
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return documentPicker.pickDocument();
}

it('returns the file with its type and size', async () => {
  const document = await pickAsset({ mimeType: 'application/pdf', size: 12 });

  expect(document).toEqual({ ...FILE, mimeType: 'application/pdf', byteCount: 12 });
});

it('asks for a copy, which stays readable after the picker closes', async () => {
  await pickAsset({});

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: true }));
});

it('gives a file with a null type the generic one, which FormData needs on Android', async () => {
  expect(await pickAsset({ mimeType: null, size: null })).toEqual({ ...FILE, mimeType: 'application/octet-stream' });
});

it('returns undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeUndefined();
});
