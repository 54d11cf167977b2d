import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from '@/constants/theme';

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <PaperProvider theme={THEMES[colorScheme]}>{children}</PaperProvider>;
}
