import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import * as MathJax from 'react-native-mathjax-svg';
import { SvgXml } from 'react-native-svg';

import { useAppTheme } from '@/hooks/use-theme';

/** Inter's x-height, as a share of its font size. */
const EX_RATIO = 0.52;

// The package exports this function but does not declare it.
const { texToSvg } = MathJax as unknown as { texToSvg: (tex: string, exSize: number) => string };

interface FormulaImageProps {
  tex: string;
  label: string;
  isInline: boolean;
  /** Shown when MathJax cannot typeset `tex`. */
  fallback: ReactNode;
}

export default function FormulaImage({ tex, label, isInline, fallback }: FormulaImageProps) {
  const { colors, typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const image = typesetFormula(tex, typography.body.fontSize * fontScale * EX_RATIO);
  if (!image) return fallback;
  const { xml, width, height, descent } = image;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width, height, transform: [{ translateY: isInline ? descent : 0 }] }}
    >
      <SvgXml xml={xml} width={width} height={height} color={colors.onSurface} />
    </View>
  );
}

function typesetFormula(tex: string, exSize: number) {
  let svg: string;
  try {
    svg = texToSvg(tex, exSize);
  } catch {
    return undefined;
  }
  // texToSvg scales width and height to points but leaves their unit, and does not scale the descent.
  const [, width, height] = /width="([\d.]+)ex" height="([\d.]+)ex"/.exec(svg) ?? [];
  if (!width || svg.includes('"merror"')) return undefined;
  const descent = -Number(/vertical-align: (-?[\d.]+)ex/.exec(svg)?.[1] ?? 0) * exSize;
  const xml = svg.replace(/ (?:data-[\w-]+|style|role|focusable|xmlns:xlink)="[^"]*"/g, '');
  return { xml, width: Number(width), height: Number(height), descent };
}
