import * as Device from 'expo-device';
import { Appearance, Linking, Share } from 'react-native';

export interface System {
  /** The device's model, shown in the list of signed-in devices. */
  deviceName: string;
  /** Sets the scheme of what the system draws for the app, such as pickers and the keyboard. */
  setColorScheme(mode: 'system' | 'light' | 'dark'): void;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const deviceSystem: System = {
  deviceName: Device.modelName ?? '',
  setColorScheme: (mode) => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  async shareText(text) {
    await Share.share({ message: text });
  },
  openAppSettings: () => Linking.openSettings(),
};
