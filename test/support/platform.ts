import { Platform } from 'react-native';

/** Lasts until jest.restoreAllMocks. */
export function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
