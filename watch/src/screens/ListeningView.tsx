import { onlineManager, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsQuery } from '@/state/queries';

import { RoundButton, type Action } from '../components/Buttons';
import { Notice } from '../components/Notice';
import { Stage } from '../components/Stage';
import { WatchText } from '../components/WatchText';
import { Waveform } from '../components/Waveform';
import { useRuntime } from '../hooks/use-runtime';
import { useDictation } from '../hooks/use-speech';
import type { DictationFailure, DictationResult } from '../services/dictation';

interface ListeningViewProps {
  onRecognized(text: string): void;
  onBack(): void;
}

/** Checked only before the microphone opens, so that a reconnection never opens it unasked. */
function checkConnection() {
  return onlineManager.isOnline() ? undefined : 'offline';
}

export function ListeningView({ onRecognized, onBack }: ListeningViewProps) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const [failure, setFailure] = useState<DictationFailure | 'offline' | undefined>(checkConnection);
  // The tile starts listening with cached settings. Recognition restarts if the phone has changed the language.
  const uiLanguage = useQuery({ ...settingsQuery, refetchOnMount: 'always' }).data?.uiLanguage;

  function handleResult(result: DictationResult) {
    if ('text' in result) onRecognized(result.text);
    else setFailure(result.failure);
  }

  function openSettings() {
    services.openAppSettings();
    onBack();
  }

  if (!failure) return <Microphone key={uiLanguage} onResult={handleResult} onCancel={onBack} />;
  const action: Action =
    failure === 'denied'
      ? { icon: 'cog-outline', label: t('common.openSettings'), onPress: openSettings }
      : { icon: 'microphone', label: t('common.retry'), onPress: () => setFailure(checkConnection()) };
  return (
    <Notice
      icon={failure === 'offline' ? 'cloud-off-outline' : 'microphone-off'}
      title={t(`watch.dictation.${failure}.title`)}
      message={t(`watch.dictation.${failure}.message`)}
      action={action}
      onBack={onBack}
    />
  );
}

function Microphone({ onResult, onCancel }: { onResult(result: DictationResult): void; onCancel(): void }) {
  const { t } = useTranslation();
  const { transcript, volume, finish } = useDictation(onResult);
  return (
    <Stage
      header={
        <>
          <Waveform volume={volume} />
          <WatchText role="heading" variant="label" color="primary">
            {t('watch.talk.listening')}
          </WatchText>
        </>
      }
      text={transcript || t('watch.talk.hint')}
      isPlaceholder={!transcript}
      visibleIndex={transcript.length}
      buttons={
        <>
          <RoundButton icon="close" label={t('common.cancel')} onPress={onCancel} />
          {transcript !== '' && <RoundButton isPrimary icon="arrow-up" label={t('watch.talk.send')} onPress={finish} />}
        </>
      }
    />
  );
}
