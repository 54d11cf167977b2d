import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/services/i18n';

import { useLanguage } from './hooks/use-language';
import { RuntimeContext, useSession } from './hooks/use-runtime';
import { PairedScreens } from './screens/PairedScreens';
import { PairingScreen } from './screens/PairingScreen';
import type { WatchRuntime } from './state/runtime';
import { colors } from './theme';

const FONTS = { Inter_400Regular, Inter_600SemiBold, JetBrainsMono_400Regular, ...MaterialCommunityIcons.font };

export function WatchApp({ runtime }: { runtime: WatchRuntime }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void runtime.restored.then(() => setIsRestored(true));
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <View style={styles.screen}>{isRestored && (areFontsLoaded || !!fontError) && <Screens />}</View>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

function Screens() {
  const isPaired = useSession() !== undefined;
  const language = useLanguage();
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return isPaired ? <PairedScreens /> : <PairingScreen />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
