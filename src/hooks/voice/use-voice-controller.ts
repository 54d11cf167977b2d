import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { settingsQuery } from '@/state/queries';
import { startVoiceController } from '@/state/voice/controller';
import { selectVoice, voiceActions } from '@/state/voice/slice';
import { checkMicrophoneAccess } from '@/state/voice/speech';
import { voicesQuery } from '@/state/voice/speech-options';

import { useServices } from '../use-services';
import { useAppSelector, useAppStore } from '../use-store';

/** Runs the voice controller with the user's settings, and opens the hands-free screen on the wake phrase. */
export function useVoiceController() {
  const { language } = useTranslation().i18n;
  const services = useServices();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const store = useAppStore();
  const navigation = useNavigationContainerRef();
  const isWakePhraseEnabled = useQuery(settingsQuery).data?.wakeWordEnabled ?? false;
  const needsScreen = useAppSelector((state) => {
    const { handsFree, chat } = selectVoice(state);
    return handsFree.phase === 'listening' && !chat;
  });
  // Speech reads the voices from the cache. An observer refetches them after a failure.
  useQuery(voicesQuery);

  useEffect(() => startVoiceController(store, services), [store, services]);

  useEffect(() => {
    void store.dispatch(checkMicrophoneAccess());
  }, [store, language]);

  useEffect(() => {
    store.dispatch(voiceActions.conditionsChanged({ isWakePhraseEnabled }));
  }, [store, isWakePhraseEnabled]);

  useEffect(() => {
    if (!needsScreen) return;
    Keyboard.dismiss();
    dismissSheets();
    // The voice settings and the Store open above the hands-free screen, whose conversation then continues.
    if (containsRoute(navigation.getRootState(), 'hands-free')) router.dismissTo('/hands-free');
    else router.navigate('/hands-free');
  }, [needsScreen, dismissSheets, navigation]);
}

interface RouteTree {
  routes: { name: string; state?: RouteTree }[];
}

function containsRoute(tree: RouteTree | undefined, routeName: string): boolean {
  return tree?.routes.some(({ name, state }) => name === routeName || containsRoute(state, routeName)) ?? false;
}
