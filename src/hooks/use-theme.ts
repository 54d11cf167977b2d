import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants/theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: AppTheme) => Styles) {
  const stylesByPalette = new WeakMap<AppTheme['colors'], Styles>();
  return function useStyles(): Styles {
    const theme = useAppTheme();
    let styles = stylesByPalette.get(theme.colors);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByPalette.set(theme.colors, styles);
    }
    return styles;
  };
}
