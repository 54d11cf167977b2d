import type { Camera } from './camera';
import type { DocumentPicker } from './document-picker';
import type { Files } from './files';
import type { HttpTransport } from './http-transport';
import type { PhotoPicker } from './photo-picker';
import type { SecureStorage } from './secure-storage';
import type { System } from './system';

/** Everything that an entry point or a test passes to the app. */
export interface Services {
  transport: HttpTransport;
  secureStorage: SecureStorage;
  files: Files;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  camera: Camera;
  system: System;
}
