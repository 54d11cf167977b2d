import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpeechQueue } from '@/services/speech/speech-queue';
import { selectVoice, voiceActions, type Reading } from '@/state/voice/slice';
import { getSpeechNotices } from '@/state/voice/speech';
import { getSpeechOptions } from '@/state/voice/speech-options';
import { splitSentences } from '@/utils/speech/sentences';

import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';
import { useAppDispatch, useAppSelector } from '../use-store';

/** Returns the control that starts and stops `reading`. One text is read at a time. */
export function useReadAloud(reading: Reading) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isReading = useAppSelector((state) => {
    const current = selectVoice(state).reading;
    return current?.markdown === reading.markdown && current.sourceId === reading.sourceId;
  });
  return {
    isReading,
    label: t(isReading ? 'voice.read.stop' : 'voice.read.start'),
    icon: isReading ? ('stop-circle-outline' as const) : ('volume-high' as const),
    toggleReading: () => void dispatch(isReading ? voiceActions.readingEnded() : voiceActions.readingStarted(reading)),
  };
}

/** Speaks the store's current reading, and ends it when the user leaves its screen. Mounted once. */
export function useReadingPlayer() {
  const { t } = useTranslation();
  const { synthesizer } = useServices();
  const { showSnackbar } = useFeedback();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const reading = useAppSelector((state) => selectVoice(state).reading);
  const showFailure = useEffectEvent(() => showSnackbar({ message: t('voice.read.failed') }));

  useEffect(() => () => void dispatch(voiceActions.readingEnded()), [dispatch, pathname]);

  useEffect(() => {
    if (!reading) return;
    const queue = createSpeechQueue(synthesizer, getSpeechOptions(queryClient, reading));
    queue.enqueue(splitSentences(reading.markdown, getSpeechNotices()));
    void queue.waitUntilEmpty().then((outcome) => {
      if (outcome === 'failed') showFailure();
      if (outcome !== 'stopped') dispatch(voiceActions.readingEnded());
    });
    return queue.stop;
  }, [reading, synthesizer, queryClient, dispatch]);
}
