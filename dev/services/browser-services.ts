import { camera } from '@/services/camera';
import { documentPicker } from '@/services/document-picker';
import { createHttpTransport } from '@/services/http-transport';
import { photoPicker } from '@/services/photo-picker';
import type { Services } from '@/services/services';

import { browserFiles } from './browser-files';
import { browserSecureStorage } from './browser-secure-storage';
import { browserSystem } from './browser-system';

/** The services of the browser preview. */
export function createBrowserServices(): Services {
  return {
    transport: createHttpTransport(),
    secureStorage: browserSecureStorage,
    files: browserFiles,
    photoPicker,
    documentPicker,
    camera,
    system: browserSystem,
  };
}
