import '@expo/metro-runtime';

import { createHttpTransport } from '@/services/http-transport';

import { createFakeDictation } from './fake-dictation';
import { showWatchFrame, WATCH_SIZES } from './frame';
import { registerWatchApp } from '../../watch/src/register-app';
import { browserSecureStorage } from '../services/browser-secure-storage';
import { createFakeSynthesizer } from '../services/fake-synthesizer';

// The app lays itself out by the window's size, so a larger window shows it in an iframe.
if (window.innerWidth > Math.max(...WATCH_SIZES)) {
  showWatchFrame();
} else {
  window.watchSpeech = { dictation: createFakeDictation(), synthesizer: createFakeSynthesizer() };
  document.body.style.background = '#3A3940';
  document.getElementById('root')!.style.clipPath = 'circle(50%)';
  registerWatchApp({
    ...window.watchSpeech,
    deviceName: 'Watch preview',
    transport: createHttpTransport(),
    secureStorage: browserSecureStorage,
    keepScreenOn: () => () => undefined,
    openAppSettings: () => window.alert('The watch’s settings for Medley would open.'),
  });
}
