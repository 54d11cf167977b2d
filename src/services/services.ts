import type { AudioSamples } from './audio-samples';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { DocumentPicker } from './document-picker';
import type { Files } from './files';
import type { HttpTransport } from './http-transport';
import type { MediaFiles } from './media-files';
import type { PhotoPicker } from './photo-picker';
import type { Playback } from './playback';
import type { SecureStorage } from './secure-storage';
import type { BackgroundListening } from './speech/background-listening';
import type { Recognizer } from './speech/recognizer';
import type { Synthesizer } from './speech/synthesizer';
import type { System } from './system';

/** Everything that an entry point or a test passes to the app. */
export interface Services {
  billing: Billing;
  crashReporter: CrashReporter;
  transport: HttpTransport;
  secureStorage: SecureStorage;
  files: Files;
  mediaFiles: MediaFiles;
  playback: Playback;
  audioSamples: AudioSamples;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  camera: Camera;
  recognizer: Recognizer;
  synthesizer: Synthesizer;
  backgroundListening: BackgroundListening;
  system: System;
}
