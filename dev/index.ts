import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { Platform } from 'react-native';


import { createBrowserServices } from './services/browser-services';
import { createPhoneServices } from './services/phone-services';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
