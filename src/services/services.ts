import type { Billing } from './billing';
import type { CrashReporter } from './crash-reporter';
import type { Files } from './files';
import type { HttpTransport } from './http-transport';
import type { PhotoPicker } from './photo-picker';
import type { SecureStorage } from './secure-storage';
import type { System } from './system';

/** Everything that an entry point or a test passes to the app. */
export interface Services {
  billing: Billing;
  crashReporter: CrashReporter;
  transport: HttpTransport;
  secureStorage: SecureStorage;
  files: Files;
  photoPicker: PhotoPicker;
  system: System;
}
