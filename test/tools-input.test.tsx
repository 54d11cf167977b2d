import { screen } from '@testing-library/react-native';

import { ErrorResponse } from './support/fake-api';
import { pressButton } from './support/interactions';
import { renderApp } from './support/render-app';
import { createToolsApi, FakeViewfinder, PHOTO, renderTools, typeInput } from './support/render-tools';

it('sends an edited document as text', async () => {
  const { api } = await renderTools();
  await pressButton('Import');
  await screen.findByText('3 pages · 3 words');
  await typeInput('Rent is late.');

  await pressButton(/^Run/);

  await screen.findByText('1 of 4');
  expect(api.listRequests('POST /tools/run')[0]?.body).toMatchObject({
    inputText: 'Rent is late.',
    sourceFileName: 'Lease.pdf',
  });
});

it('refuses a file above 20 MB without uploading it', async () => {
  const { api } = await renderTools(createToolsApi(), { name: 'Big.pdf', byteCount: 21 * 1024 * 1024 });

  await pressButton('Import');

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(api.listRequests('POST /documents')).toEqual([]);
});

it('explains how to convert a legacy file', async () => {
  const api = createToolsApi().on('POST /documents', () => new ErrorResponse(422, 'unsupported_format'));
  await renderTools(api, { name: 'Old.doc', byteCount: 1000 });

  await pressButton('Import');

  expect(await screen.findByText(/older Office format/)).toBeOnTheScreen();
});

it('advises UTF-8 for a text file that the server cannot decode', async () => {
  const api = createToolsApi().on('POST /documents', () => new ErrorResponse(422, 'unsupported_format'));
  await renderTools(api, { name: 'Notes.txt', byteCount: 1000 });

  await pressButton('Import');

  expect(await screen.findByText(/Save it as UTF-8/)).toBeOnTheScreen();
});

it('restores an import that a scan replaced on Undo', async () => {
  const { services } = await renderTools(
    createToolsApi().on('POST /scans', () => ({ text: 'Open daily', creditsCharged: 4 })),
  );
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'picked', photos: [PHOTO] });
  await pressButton('Import');
  await screen.findByText('Lease.pdf');
  await pressButton('Scan');
  await pressButton(/^Choose from your photos/);
  await screen.findByDisplayValue('Open daily');

  await pressButton('Undo');

  expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
});

it('asks before closing the camera discards a photographed page', async () => {
  const camera = { requestPermission: async () => true, Viewfinder: FakeViewfinder };
  await renderApp({ initialUrl: '/tools', api: createToolsApi(), services: { camera } });
  await pressButton('Scan');
  await pressButton(/^Use the camera/);
  await pressButton('Photograph this page');
  await screen.findByRole('button', { name: 'Remove page 1' });

  await pressButton('Close');

  expect(screen.getByText('Discard this page?')).toBeOnTheScreen();
});

it('keeps a page whose scan failed for a retry', async () => {
  const { api, services } = await renderTools(
    createToolsApi().on('POST /scans', () => new ErrorResponse(502, 'provider_error')),
  );
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'picked', photos: [PHOTO] });
  await pressButton('Scan');
  await pressButton(/^Choose from your photos/);
  await screen.findByText(/^The model couldn’t answer/);
  api.on('POST /scans', () => ({ text: 'Open daily', creditsCharged: 4 }));

  await pressButton('Retry');

  expect(await screen.findByDisplayValue('Open daily')).toBeOnTheScreen();
});

it('links to the settings when the camera is denied', async () => {
  const { services } = await renderTools();
  await pressButton('Scan');
  await pressButton(/^Use the camera/);

  await pressButton('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});
