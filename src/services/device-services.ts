import { audioSamples } from './audio-samples';
import { unavailableBilling } from './billing';
import { startCrashReporter } from './bugsnag';
import { camera } from './camera';
import { documentPicker } from './document-picker';
import { deviceFiles } from './files';
import { createHttpTransport } from './http-transport';
import { deviceMediaFiles } from './media-files';
import { photoPicker } from './photo-picker';
import { playback } from './playback';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { enableSpeechInSilentMode } from './speech/audio-session';
import { deviceBackgroundListening } from './speech/background-listening';
import { createDeviceRecognizer } from './speech/device-recognizer';
import { createDeviceSynthesizer } from './speech/synthesizer';
import { deviceSystem } from './system';

/** The services of a phone or tablet. */
export function createDeviceServices(): Services {
  const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);
  enableSpeechInSilentMode().catch(crashReporter.reportError);
  return {
    billing: unavailableBilling,
    crashReporter,
    transport: createHttpTransport(),
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    mediaFiles: deviceMediaFiles,
    playback,
    audioSamples,
    photoPicker,
    documentPicker,
    camera,
    recognizer: createDeviceRecognizer(),
    synthesizer: createDeviceSynthesizer(),
    backgroundListening: deviceBackgroundListening,
    system: deviceSystem,
  };
}
