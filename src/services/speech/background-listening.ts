import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { brandGradient } from '@/constants/tokens';
import { HANDS_FREE_URL } from '@/constants/voice';

/** Keeps the microphone and JavaScript timers running while another app is in front or the screen is off. */
export interface BackgroundListening {
  /**
   * Call it in the foreground, with the microphone permission granted. Resolves to false where no
   * notification can show that Medley listens: on iOS, and without the notification permission.
   */
  start(notification: { title: string; message: string }): Promise<boolean>;
  stop(): Promise<void>;
}

export const deviceBackgroundListening: BackgroundListening = {
  async start({ title, message }) {
    if (Platform.OS !== 'android') return false;
    const permission = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    if (permission !== PermissionsAndroid.RESULTS.GRANTED) return false;
    // The service lasts until its task resolves or `stop` is called.
    await BackgroundService.start(() => new Promise(() => undefined), {
      taskName: 'HandsFree',
      taskTitle: title,
      taskDesc: message,
      // plugins/with-hands-free-service.js adds this drawable.
      taskIcon: { name: 'hands_free_notification', type: 'drawable' },
      color: brandGradient[0],
      linkingURI: HANDS_FREE_URL,
      foregroundServiceType: ['microphone'],
    });
    return true;
  },
  async stop() {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  },
};
