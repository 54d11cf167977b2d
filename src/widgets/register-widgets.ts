import { getLocales } from 'expo-localization';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { i18n } from '@/services/i18n';
import { matchLanguage } from '@/utils/language';

import { createAndroidWidget } from './AndroidWidgets';
import { IosWidget } from './IosWidget';

/** Registers the widgets, in the device's language. Android calls the handler without starting the app's screens. */
export function registerWidgets() {
  const t = i18n.getFixedT(matchLanguage(getLocales()));
  if (Platform.OS === 'android') {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
      renderWidget(createAndroidWidget(widgetInfo.widgetName, t)),
    );
  } else {
    const labels = { talkLabel: t('voice.widget.talk'), askLabel: t('voice.widget.ask') };
    createWidget('Talk', IosWidget).updateSnapshot(labels);
  }
}
