import { createWidget } from 'expo-widgets';

import { IosWidget } from './IosWidget';
import { getDeviceTranslator } from './translator';

/** Registers the iOS widget. Android has its own file, so that neither bundle holds the other's library. */
export function registerWidgets() {
  const t = getDeviceTranslator();
  const labels = { talkLabel: t('voice.widget.talk'), askLabel: t('voice.widget.ask') };
  createWidget('Talk', IosWidget).updateSnapshot(labels);
}
