import { randomUUID } from 'node:crypto';

import type { MediaJob, User } from '@/services/api/generated';

import { FakeEventStream } from './fake-api';
import { createApi } from './render-app';
import { createModel, MODELS } from './sample-data';

export const JOB_ID = '0b9c7c1e-52f4-4a53-8d0a-6f1f3a7d2c44';
export const FILE_URL = 'https://medley.test/files/output.jpg?expires=1';
export const UPLOAD = { id: randomUUID(), url: 'https://medley.test/files/upload.m4a' };

export const MEDIA_MODELS = [
  createModel('Sketch', { kind: 'image', costPerJob: 4 }),
  createModel('Canvas', { kind: 'image', costPerJob: 12, tier: 'paid' }),
  createModel('Reel', { kind: 'video', costPerJob: 15, costPeriodSeconds: 4 }),
  createModel('Chord', { kind: 'music', costPerJob: 2, costPeriodSeconds: 10, maxSampleSeconds: 30 }),
];

export function createJob(overrides: Partial<MediaJob> = {}): MediaJob {
  return {
    id: JOB_ID,
    userId: randomUUID(),
    type: 'image',
    modelId: 'sketch',
    modelName: 'Sketch',
    prompt: 'Mountains at dusk',
    params: { size: 'portrait' },
    status: 'succeeded',
    outputUrl: FILE_URL,
    creditsReserved: 4,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createMediaApi(jobs: MediaJob[] = [], user: Partial<User> = {}) {
  return createApi(user)
    .on('GET /models', () => ({ items: [...MODELS, ...MEDIA_MODELS] }))
    .on('GET /library', () => ({ items: [] }))
    .on('GET /jobs', () => ({ items: jobs }))
    .on('GET /jobs/*', () => jobs[0])
    .on('GET /jobs/*/events', () => new FakeEventStream())
    .on('DELETE /jobs/*', () => '')
    .on('POST /jobs', ({ body }) => createJob({ ...body, status: 'queued' }))
    .on('POST /uploads', () => UPLOAD);
}
