import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createAndroidWidget } from './AndroidWidgets';
import { getDeviceTranslator } from './translator';

/** Registers the Android widgets. Android calls the handler without starting the app's screens. */
export function registerWidgets() {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(createAndroidWidget(widgetInfo.widgetName, getDeviceTranslator())),
  );
}
