import { usePrefetchQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { JobWatcher } from '@/components/create/JobWatcher';
import { VoiceHost } from '@/components/voice/VoiceHost';
import { useReceiptDelivery } from '@/hooks/store/use-purchases';
import { modelsQuery, settingsQuery } from '@/state/queries';

/** Holds every screen that needs a session. It is mounted for as long as the user is signed in. */
export function SignedInNavigator() {
  usePrefetchQuery(modelsQuery);
  usePrefetchQuery(settingsQuery);
  useReceiptDelivery();
  return (
    <VoiceHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="store" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <JobWatcher />
    </VoiceHost>
  );
}
