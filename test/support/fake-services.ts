import { unavailableBilling } from '@/services/billing';
import type { HttpTransport } from '@/services/http-transport';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';

import { createFakeMediaServices } from './fake-media-services';
import { createFakeRecognizer } from '../../dev/services/fake-recognizer';
import { createFakeSynthesizer } from '../../dev/services/fake-synthesizer';

function createSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeServices(transport: HttpTransport): Services {
  return {
    billing: unavailableBilling,
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    transport,
    secureStorage: createSecureStorage(),
    files: {
      createFormFile: jest.fn(async () => new Blob([])),
      shareTextFile: jest.fn(),
      deleteCachedFiles: jest.fn(),
    },
    ...createFakeMediaServices(),
    photoPicker: { pickPhotos: jest.fn(async () => ({ status: 'cancelled' as const })) },
    documentPicker: { pickDocument: jest.fn(async () => undefined) },
    camera: { requestPermission: jest.fn(async () => false), Viewfinder: () => null },
    recognizer: createFakeRecognizer(),
    synthesizer: createFakeSynthesizer(),
    backgroundListening: { start: jest.fn(async () => false), stop: jest.fn(async () => undefined) },
    system: {
      deviceName: 'Test phone',
      setColorScheme: jest.fn(),
      shareText: jest.fn(async () => undefined),
      openAppSettings: jest.fn(),
    },
  };
}
