'use no memo';

import { Image, Text, VStack } from '@expo/ui/swift-ui';
import { background, containerBackground, font, foregroundStyle, frame, widgetURL } from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

/** Both are absent in the widget gallery's placeholder. */
export interface IosWidgetProps {
  talkLabel?: string;
  askLabel?: string;
}

/** Babel serializes this function for the widget extension, so it repeats LISTEN_URL and brandGradient. */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const link = widgetURL('medley://hands-free?listen=1');

  if (environment.widgetFamily === 'accessoryCircular') {
    return <Image systemName="mic.circle.fill" size={48} modifiers={[containerBackground('clear', 'widget'), link]} />;
  }

  const gradient = {
    type: 'linearGradient' as const,
    colors: ['#9333EA', '#5B34B8'],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  const label = environment.widgetFamily === 'systemSmall' ? props.talkLabel : props.askLabel;
  // iOS 16 ignores containerBackground, and later versions require it.
  const backgrounds = [background(gradient), containerBackground(gradient, 'widget')];
  return (
    <VStack spacing={12} modifiers={[frame({ maxWidth: 1000, maxHeight: 1000 }), ...backgrounds, link]}>
      <Image systemName="mic.fill" size={44} color="white" />
      <Text modifiers={[font({ size: 17, weight: 'semibold' }), foregroundStyle('white')]}>{label ?? 'Medley'}</Text>
    </VStack>
  );
}
