import { getLocales } from 'expo-localization';

import { i18n } from '@/services/i18n';
import { matchLanguage } from '@/utils/language';

/** A widget follows the device's language, because it is drawn without the user's settings. */
export function getDeviceTranslator() {
  return i18n.getFixedT(matchLanguage(getLocales()));
}
