import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { Platform } from 'react-native';

import { createBrowserServices } from './services/browser-services';
import { createPhoneServices } from './services/phone-services';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());

if (Platform.OS !== 'web') {
  // Loaded on a phone only, because the widget libraries throw when a browser imports them.
  (require('@/widgets/register-widgets') as typeof import('@/widgets/register-widgets')).registerWidgets();
}
