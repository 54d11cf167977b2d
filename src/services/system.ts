import * as Device from 'expo-device';
import { Linking, Share } from 'react-native';

export interface System {
  /** The device's model, shown in the list of signed-in devices. */
  deviceName: string;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const deviceSystem: System = {
  deviceName: Device.modelName ?? '',
  async shareText(text) {
    await Share.share({ message: text });
  },
  openAppSettings: () => Linking.openSettings(),
};
