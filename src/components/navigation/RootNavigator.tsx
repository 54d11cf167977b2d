import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { PendingHandsFreeLink } from '@/components/voice/PendingHandsFreeLink';
import { useAppSelector } from '@/hooks/use-store';
import { useAppTheme } from '@/hooks/use-theme';
import { selectIsSignedIn } from '@/state/session';

export function RootNavigator() {
  const { colors, dark } = useAppTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.background } }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <PendingHandsFreeLink />
    </ThemeProvider>
  );
}
