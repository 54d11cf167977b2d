import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { createHttpTransport } from '@/services/http-transport';
import { deviceSecureStorage } from '@/services/secure-storage';
import { createDeviceSynthesizer } from '@/services/speech/synthesizer';

import { deviceDictation } from './device-dictation';
import type { WatchServices } from './services';

export function createDeviceServices(): WatchServices {
  return {
    deviceName: Device.modelName ?? '',
    transport: createHttpTransport(),
    secureStorage: deviceSecureStorage,
    dictation: deviceDictation,
    synthesizer: createDeviceSynthesizer(),
    keepScreenOn() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    openAppSettings: () => void Linking.openSettings(),
  };
}
