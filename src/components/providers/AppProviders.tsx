import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/use-services';
import type { Runtime } from '@/state/runtime';

import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { FeedbackProvider } from './FeedbackProvider';
import { LanguageProvider } from './LanguageProvider';

const FONT_FILES = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_700Bold_Italic,
  JetBrainsMono_400Regular,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts and the stored state are loaded, then provides the app's contexts. */
export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.restored.then(() => setIsRestored(true));
  }, [runtime]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <LanguageProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppearanceProvider>
                    <ErrorBoundary crashReporter={runtime.services.crashReporter}>
                      <FeedbackProvider>
                        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                      </FeedbackProvider>
                    </ErrorBoundary>
                  </AppearanceProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </LanguageProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
