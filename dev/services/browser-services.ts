import { camera } from '@/services/camera';
import { disabledCrashReporter } from '@/services/crash-reporter';
import { documentPicker } from '@/services/document-picker';
import { createHttpTransport } from '@/services/http-transport';
import { playback } from '@/services/playback';
import type { Services } from '@/services/services';

import { browserAudioSamples } from './browser-audio-samples';
import { askChoiceInBrowser } from './browser-choice';
import { browserFiles } from './browser-files';
import { browserMediaFiles } from './browser-media-files';
import { browserPhotoPicker } from './browser-photo-picker';
import { browserSecureStorage } from './browser-secure-storage';
import { browserSystem } from './browser-system';
import { createBrowserVoiceServices } from './browser-voice';
import { createFakeBilling } from './fake-billing';

/** The services of the browser preview. */
export function createBrowserServices(): Services {
  return {
    billing: createFakeBilling(askChoiceInBrowser),
    crashReporter: disabledCrashReporter,
    transport: createHttpTransport(),
    secureStorage: browserSecureStorage,
    files: browserFiles,
    mediaFiles: browserMediaFiles,
    // A browser refuses to play sound before a tap, and the preview's speech is silent too.
    playback: { ...playback, playListeningCue: async () => undefined },
    audioSamples: browserAudioSamples,
    photoPicker: browserPhotoPicker,
    documentPicker,
    camera,
    ...createBrowserVoiceServices(),
    system: browserSystem,
  };
}
