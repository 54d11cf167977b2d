import { createWidget } from 'expo-widgets';
import type { ReactElement } from 'react';

import { brandGradient } from '@/constants/tokens';
import { LISTEN_URL } from '@/constants/voice';
import { i18n } from '@/services/i18n';

import { createAndroidWidget } from './AndroidWidgets';
import { registerWidgets } from './register-widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

it.each(['Talk', 'Ask'])('the Android widget %s opens LISTEN_URL', (widgetName) => {
  const widget = createAndroidWidget(widgetName, i18n.t);
  const { type, props } = 'light' in widget ? widget.light : widget;

  // The library also calls a component as a plain function.
  const rootElement = (type as (props: unknown) => ReactElement)(props);

  expect(rootElement.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: LISTEN_URL } });
});

it.each([LISTEN_URL, ...brandGradient])('the serialized iOS widget contains %s', (expectedText) => {
  registerWidgets();

  expect(createWidget).toHaveBeenLastCalledWith('Talk', expect.stringContaining(expectedText));
});
