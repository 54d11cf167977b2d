import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { RecognitionMode } from '@/services/speech/recognizer';
import { selectAllowsVendorRecognition, voiceActions } from '@/state/voice/slice';
import { checkMicrophoneAccess } from '@/state/voice/speech';

import { useExplainDeniedPermission } from '../use-denied-permission';
import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';
import { useAppDispatch, useAppSelector } from '../use-store';

const LEVEL_SMOOTHING_MS = 120;

/** Returns a function that asks for the permission, and resolves to the mode, or to undefined after saying why not. */
export function useRequestMicrophone(): () => Promise<RecognitionMode | undefined> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const explainDeniedPermission = useExplainDeniedPermission();
  const dispatch = useAppDispatch();

  return async () => {
    const { permission, mode } = await dispatch(checkMicrophoneAccess({ shouldPrompt: true }));
    if (!mode) {
      showSnackbar({ message: t('voice.access.unsupportedMessage') });
      return undefined;
    }
    if (permission === 'granted') return mode;
    await explainDeniedPermission({
      icon: 'microphone-off',
      title: t('voice.access.deniedTitle'),
      message: t('voice.access.deniedMessage'),
    });
    return undefined;
  };
}

/** Returns the check that precedes an utterance. The first time that audio would leave the device, it asks. */
export function useConfirmRecognition(): (mode: RecognitionMode) => Promise<boolean> {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const dispatch = useAppDispatch();
  const allowsVendorRecognition = useAppSelector(selectAllowsVendorRecognition);

  return async ({ isOnDevice }) => {
    if (isOnDevice || allowsVendorRecognition) return true;
    const isConfirmed = await askConfirmation({
      icon: 'cloud-upload-outline',
      title: t('voice.access.vendorTitle'),
      message: t('voice.access.vendorMessage'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) dispatch(voiceActions.vendorRecognitionAllowed());
    return isConfirmed;
  };
}

/** Pauses the wake phrase while isHeld. On iOS, playback and recording each replace the recognizer's audio session. */
export function useHoldMicrophone(isHeld: boolean) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isHeld) return;
    dispatch(voiceActions.microphoneHeld());
    return () => void dispatch(voiceActions.microphoneReleased());
  }, [isHeld, dispatch]);
}

/** Returns the microphone level in [0, 1]. It animates without rendering. */
export function useMicrophoneLevel(): SharedValue<number> {
  const { recognizer } = useServices();
  const level = useSharedValue(0);
  useEffect(
    () => recognizer.subscribeToLevel((value) => level.set(withTiming(value, { duration: LEVEL_SMOOTHING_MS }))),
    [recognizer, level],
  );
  return level;
}
