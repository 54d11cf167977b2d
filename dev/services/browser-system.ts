import type { System } from '@/services/system';

export const browserSystem: System = {
  deviceName: 'Browser preview',
  setColorScheme(mode) {
    document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
  },
  async shareText(text) {
    window.alert(`The phone’s share sheet would open with:\n\n${text}`);
  },
  async openAppSettings() {
    window.alert('The phone’s settings for Medley would open.');
  },
};
