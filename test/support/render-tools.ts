import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import type { Document, PhotoAnalysis, ToolRun } from '@/services/api/generated';
import type { Camera } from '@/services/camera';

import { FakeEventStream } from './fake-api';
import { createApi, renderApp } from './render-app';

export const RUN: ToolRun = {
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
export const RUNNING_RUN: ToolRun = { ...RUN, status: 'running', progress: { completedCount: 1, totalCount: 4 } };
const DOCUMENT: Document = {
  id: randomUUID(),
  fileName: 'Lease.pdf',
  format: 'pdf',
  text: 'Rent is due.',
  pageCount: 3,
  scannedPages: [],
};
export const ANALYSIS: PhotoAnalysis = {
  id: randomUUID(),
  modelId: 'iris',
  photo: { id: randomUUID(), url: 'https://medley.test/files/photo.jpg' },
  summary: 'A waterfall.',
  labels: [],
  creditsCharged: 4,
  createdAt: new Date().toISOString(),
};
export const PHOTO = { uri: 'file:///page.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', width: 4, height: 3 };

export const FakeViewfinder: Camera['Viewfinder'] = ({ ref, onReady }) => {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => void onReady(), [onReady]);
  return null;
};

export function createToolsApi(creditBalance = 50) {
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

export async function renderTools(api = createToolsApi(), file = { name: 'Lease.pdf', byteCount: 1000 }) {
  const app = await renderApp({ initialUrl: '/tools', api });
  jest.mocked(app.services.documentPicker.pickDocument).mockResolvedValue({ uri: 'file:///a', mimeType: '', ...file });
  return app;
}

export function renderResult(overrides: Partial<ToolRun>) {
  const api = createToolsApi().on('GET /tools/runs/*', () => ({ ...RUN, ...overrides }));
  return renderApp({ initialUrl: `/results/${RUN.id}`, api });
}

export async function typeInput(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your text'), text);
}
