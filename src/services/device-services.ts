import { camera } from './camera';
import { documentPicker } from './document-picker';
import { deviceFiles } from './files';
import { createHttpTransport } from './http-transport';
import { photoPicker } from './photo-picker';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { deviceSystem } from './system';

/** The services of a phone or tablet. */
export function createDeviceServices(): Services {
  return {
    transport: createHttpTransport(),
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    photoPicker,
    documentPicker,
    camera,
    system: deviceSystem,
  };
}
