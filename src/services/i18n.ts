import 'dayjs/locale/es';
import 'dayjs/locale/zh-cn';

import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

dayjs.extend(localizedFormat);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
