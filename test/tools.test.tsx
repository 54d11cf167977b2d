import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import type { Document, PhotoAnalysis, ToolRun } from '@/services/api/generated';
import type { Camera } from '@/services/camera';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { pressButton, pressButtonTwice, selectRadio } from './support/interactions';
import { createApi, renderApp } from './support/render-app';

const RUN: ToolRun = {
  id: randomUUID(),
  operation: 'summarize',
  modelId: 'swift',
  status: 'done',
  progress: { completedCount: 1, totalCount: 1 },
  outputText: 'A short summary.',
  quotes: [],
  creditsCharged: 2,
  createdAt: new Date().toISOString(),
};
const RUNNING_RUN: ToolRun = { ...RUN, status: 'running', progress: { completedCount: 1, totalCount: 4 } };
const DOCUMENT: Document = {
  id: randomUUID(),
  fileName: 'Lease.pdf',
  format: 'pdf',
  text: 'Rent is due.',
  pageCount: 3,
  scannedPages: [],
};
const ANALYSIS: PhotoAnalysis = {
  id: randomUUID(),
  modelId: 'iris',
  photo: { id: randomUUID(), url: 'https://medley.test/files/photo.jpg' },
  summary: 'A waterfall.',
  labels: [],
  creditsCharged: 4,
  createdAt: new Date().toISOString(),
};
const PHOTO = { uri: 'file:///page.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', width: 4, height: 3 };

const FakeViewfinder: Camera['Viewfinder'] = ({ ref, onReady }) => {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => void onReady(), [onReady]);
  return null;
};

function createToolsApi(creditBalance = 50) {
  return createApi({ creditBalance })
    .on('GET /photos/estimate', () => ({ modelId: 'iris', scanCredits: 6, analysisCredits: 4 }))
    .on('POST /documents', () => DOCUMENT)
    .on('POST /uploads', () => ({ id: randomUUID(), url: 'https://medley.test/files/page.jpg' }))
    .on('POST /tools/estimate', () => ({ credits: 3 }))
    .on('GET /tools/runs/*', ({ route }) => ({ ...RUNNING_RUN, id: route.split('/').at(-1) }))
    .on('POST /tools/run', ({ body: { id } }) =>
      new FakeEventStream().send('start', { id, toolRun: { ...RUNNING_RUN, id } }),
    );
}

async function renderTools(api = createToolsApi(), file = { name: 'Lease.pdf', byteCount: 1000 }) {
  const app = await renderApp({ initialUrl: '/tools', api });
  jest.mocked(app.services.documentPicker.pickDocument).mockResolvedValue({ uri: 'file:///a', mimeType: '', ...file });
  return app;
}

function renderResult(overrides: Partial<ToolRun>) {
  const api = createToolsApi().on('GET /tools/runs/*', () => ({ ...RUN, ...overrides }));
  return renderApp({ initialUrl: `/results/${RUN.id}`, api });
}

async function typeInput(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your text'), text);
}

describe('form', () => {
  it('disables Run when inputText is blank', async () => {
    await renderTools();

    await typeInput(' \n');

    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  it('opens the Store without a request when the price exceeds the balance', async () => {
    const { api, getPathname } = await renderTools(createToolsApi(2));
    await typeInput('A text.');

    await pressButton('Run · about 3 credits');

    await waitFor(() => expect(getPathname()).toBe('/store'));
    expect(api.listRequests('POST /tools/run')).toEqual([]);
  });

  it('remembers the options of each operation separately', async () => {
    await renderTools();
    await pressButton(/^Style/);
    await selectRadio('Formal');

    await selectRadio('Rewrite');
    expect(screen.queryByText('Formal')).toBeNull();
    await selectRadio('Summarize');

    expect(screen.getByText('Formal')).toBeOnTheScreen();
  });

  it('asks for the language of a translation', async () => {
    await renderTools();
    await selectRadio('Translate');
    await typeInput('A text.');

    await pressButton(/^Run/);

    expect(await screen.findByText('Choose a language.')).toBeOnTheScreen();
  });

  it('offers Summarize for a text that is too long to rewrite', async () => {
    await renderTools(
      createToolsApi().on('POST /tools/estimate', () => new ErrorResponse(422, 'character_limit_exceeded')),
    );
    await selectRadio('Rewrite');
    await typeInput('A text.');

    await pressButton('Summarize instead');

    expect(screen.getByRole('radio', { name: 'Summarize' })).toBeChecked();
  });

  it('leads back to each run that is in progress', async () => {
    await renderTools();
    await typeInput('A text.');

    for (const operation of ['Summarize', 'Rewrite']) {
      await selectRadio(operation);
      await pressButton(/^Run/);
      await pressButton('Back');
    }

    expect(await screen.findAllByText('In progress')).toHaveLength(2);
  });

  it('reuses the id of a request that got no answer', async () => {
    const { api } = await renderTools(createToolsApi().on('POST /tools/run', () => new FakeEventStream().close()));
    await typeInput('A text.');
    await pressButton(/^Run/);
    await screen.findByText(/^Can’t reach Medley/);

    await pressButton(/^Run/);

    await waitFor(() => expect(api.listRequests('POST /tools/run')).toHaveLength(2));
    expect(new Set(api.listRequests('POST /tools/run').map(({ body }) => body.id)).size).toBe(1);
  });
});

describe('input', () => {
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
});

describe('result', () => {
  it('polls a run that has no event stream until it ends', async () => {
    const { api } = await renderResult(RUNNING_RUN);
    await screen.findByText('1 of 4');

    api.on('GET /tools/runs/*', () => RUN);

    expect(await screen.findByText('A short summary.')).toBeOnTheScreen();
  });

  it('shares the input when every correction is rejected', async () => {
    const { services } = await renderResult({
      operation: 'grammar',
      inputText: 'She go home.',
      outputText: 'She goes home.',
    });
    await pressButton('Reject all');

    await pressButton('Share');

    expect(services.system.shareText).toHaveBeenCalledWith('She go home.');
  });

  it('says when a continued chat omits the source', async () => {
    const { api } = await renderResult({});
    const items = [{ id: randomUUID(), fileName: 'Summary', byteCount: 16 }];
    api.on('POST /tools/runs/*/attachments', () => ({ items, isSourceOmitted: true }));

    await pressButton('Continue in chat');

    expect(await screen.findByText(/only the result is attached/)).toBeOnTheScreen();
  });

  it('opens one chat for a double tap on Continue in chat', async () => {
    const { api, getPathname } = await renderResult({});
    api.on('POST /tools/runs/*/attachments', () => ({ items: [], isSourceOmitted: false }));
    await pressButtonTwice('Continue in chat');
    await waitFor(() => expect(getPathname()).toMatch(/^\/chat/));

    await pressButton('Back');

    await waitFor(() => expect(getPathname()).toBe(`/results/${RUN.id}`));
  });

  it('opens one chat for a double tap on Write about this', async () => {
    const api = createToolsApi().on('GET /analyses/*', () => ANALYSIS);
    const { getPathname } = await renderApp({ initialUrl: `/analyses/${ANALYSIS.id}`, api });
    const button = await screen.findByRole('button', { name: 'Write about this' });
    fireEvent.press(button);
    const chatPathname = getPathname();

    fireEvent.press(button);

    expect(getPathname()).toBe(chatPathname);
  });

  it('stops showing progress for a run that another device deleted', async () => {
    const { api } = await renderResult(RUNNING_RUN);
    await screen.findByText('1 of 4');

    api.on('GET /tools/runs/*', () => new ErrorResponse(404, 'not_found'));

    expect(await screen.findByText('It may have been deleted on another device.')).toBeOnTheScreen();
  });

  it('explains an analysis that another device deleted', async () => {
    const api = createToolsApi().on('GET /analyses/*', () => new ErrorResponse(404, 'not_found'));

    await renderApp({ initialUrl: `/analyses/${ANALYSIS.id}`, api });

    expect(await screen.findByText('It may have been deleted on another device.')).toBeOnTheScreen();
  });

  it('deletes a result after confirmation', async () => {
    const { api } = await renderResult({});
    api.on('DELETE /tools/runs/*', () => '');
    await pressButton('Delete');
    await screen.findByText('Delete this result?');

    fireEvent.press(screen.getByText('Delete'));

    await screen.findByText('Result deleted');
    expect(api.listRequests(`DELETE /tools/runs/${RUN.id}`)).toHaveLength(1);
  });

  it('treats not_found as a successful deletion', async () => {
    const { api } = await renderResult({});
    api.on('DELETE /tools/runs/*', () => new ErrorResponse(404, 'not_found'));
    await pressButton('Delete');
    await screen.findByText('Delete this result?');

    fireEvent.press(screen.getByText('Delete'));

    expect(await screen.findByText('Result deleted')).toBeOnTheScreen();
  });
});
