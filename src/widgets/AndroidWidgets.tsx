// The widget library calls these components outside React, where the compiler's hooks would throw.
'use no memo';

import type { TFunction } from 'i18next';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { brandGradient, palettes, radius, sizes, spacing, type Palette } from '@/constants/tokens';
import { LISTEN_URL } from '@/constants/voice';

const STROKE = `fill="none" stroke="${palettes.light.onMedia}" stroke-linecap="round"`;
const MICROPHONE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M12 5v6" stroke-width="6" ${STROKE}/><path d="M6 11a6 6 0 0 0 12 0M12 17v4" stroke-width="2" ${STROKE}/></svg>`;
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path d="M22 39v22M36 28v44M50 43v14M64 28v44M78 39v22" stroke-width="8.5" ${STROKE}/></svg>`;

const OPEN_LISTENING = { clickAction: 'OPEN_URI', clickActionData: { uri: LISTEN_URL } };
const GRADIENT_TILE = {
  alignItems: 'center',
  justifyContent: 'center',
  backgroundGradient: { from: brandGradient[0], to: brandGradient[1], orientation: 'TL_BR' },
} as const;

/** Returns the widget that app.config.ts declares as widgetName. */
export function createAndroidWidget(widgetName: string, t: TFunction): WidgetRepresentation {
  if (widgetName === 'Talk') return <TalkWidget label={t('voice.widget.talk')} />;
  const label = t('voice.widget.ask');
  return {
    light: <AskWidget label={label} palette={palettes.light} />,
    dark: <AskWidget label={label} palette={palettes.dark} />,
  };
}

function TalkWidget({ label }: { label: string }) {
  return (
    <FlexWidget
      {...OPEN_LISTENING}
      accessibilityLabel={label}
      style={{ ...GRADIENT_TILE, width: 'match_parent', height: 'match_parent', borderRadius: radius.sheet }}
    >
      <SvgWidget svg={MICROPHONE_SVG} style={{ width: 32, height: 32 }} />
      <TextWidget
        text={label}
        maxLines={1}
        style={{ color: palettes.light.onMedia as HexColor, fontSize: 13, fontWeight: '600' }}
      />
    </FlexWidget>
  );
}

function AskWidget({ label, palette }: { label: string; palette: Palette }) {
  return (
    <FlexWidget
      {...OPEN_LISTENING}
      accessibilityLabel={label}
      style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'center' }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: sizes.header,
          flexDirection: 'row',
          alignItems: 'center',
          paddingLeft: spacing.md,
          paddingRight: spacing.sm,
          borderRadius: sizes.header / 2,
          backgroundColor: palette.surface as HexColor,
        }}
      >
        <GradientIcon svg={LOGO_SVG} size={32} glyphSize={32} borderRadius={spacing.sm} />
        <FlexWidget style={{ flex: 1, paddingHorizontal: spacing.md }}>
          <TextWidget text={label} maxLines={1} style={{ color: palette.onSurfaceVariant as HexColor, fontSize: 15 }} />
        </FlexWidget>
        <GradientIcon svg={MICROPHONE_SVG} size={40} glyphSize={sizes.icon} borderRadius={20} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface GradientIconProps {
  svg: string;
  size: number;
  glyphSize: number;
  borderRadius: number;
}

function GradientIcon({ svg, size, glyphSize, borderRadius }: GradientIconProps) {
  return (
    <FlexWidget style={{ ...GRADIENT_TILE, width: size, height: size, borderRadius }}>
      <SvgWidget svg={svg} style={{ width: glyphSize, height: glyphSize }} />
    </FlexWidget>
  );
}
