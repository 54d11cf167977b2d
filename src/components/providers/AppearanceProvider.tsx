import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectAppearance } from '@/state/appearance';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const { mode, accent, textScale } = useAppSelector(selectAppearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    system.setColorScheme(mode);
  }, [system, mode]);

  const theme = createTheme(mode === 'system' ? deviceScheme : mode, accent, textScale);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
