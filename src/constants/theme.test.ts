import { ACCENT_NAMES } from './accents';
import { createTheme } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('in %s mode', (colorScheme) => {
  it.each(ACCENT_NAMES)('%s keeps every text at 4.5:1', (accent) => {
    const { colors, gradient } = createTheme(colorScheme, accent);
    const textAndBackgroundPairs = [
      [colors.primary, colors.background],
      [colors.primary, colors.surface],
      [colors.primary, colors.surfaceVariant],
      [colors.primary, colors.primaryContainer],
      [colors.onPrimary, colors.primary],
      [colors.onPrimaryContainer, colors.primaryContainer],
      [colors.onSurface, colors.primaryContainer],
      [colors.inversePrimary, colors.inverseSurface],
      ...gradient.map((background) => [colors.onMedia, background]),
    ];

    expect(textAndBackgroundPairs.filter((pair) => getContrastRatio(pair) < MIN_CONTRAST_RATIO)).toEqual([]);
  });
});
