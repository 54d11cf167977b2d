import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SliderRow } from '@/components/settings/SliderRow';
import { SPEECH_RATE_RANGE, WAKE_PHRASE } from '@/constants/voice';
import { useFeedback } from '@/hooks/use-feedback';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { openHandsFree } from '@/hooks/voice/use-hands-free';
import { useRequestMicrophone } from '@/hooks/voice/use-microphone';
import { selectVoice, voiceActions } from '@/state/voice/slice';
import { voicesQuery } from '@/state/voice/speech-options';

/** The Voice section of Settings. The Assistant section above it shows the loading and failure of the settings. */
export function VoiceSection() {
  const { t, i18n } = useTranslation();
  const settings = useSettings();
  const voice = useQuery(voicesQuery).data?.find(({ id }) => id === settings?.voiceId);
  if (!settings) return null;
  return (
    <>
      <SectionLabel>{t('voice.settings.section')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="account-voice"
          title={t('voice.settings.voice')}
          description={voice?.name[i18n.language] ?? voice?.name.en}
          onPress={() => router.navigate('/settings/voice')}
        />
        <SpeechRateRow speechRate={settings.speechRate} />
        <WakePhraseRow isEnabled={settings.wakeWordEnabled} />
      </RowCard>
    </>
  );
}

export function SpeechRateRow({ speechRate }: { speechRate: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mutate: updateSettings } = useUpdateSettings();

  function changeRate(rate: number) {
    updateSettings({ speechRate: rate });
    dispatch(voiceActions.readingStarted({ markdown: t('voice.settings.rateSample'), rate }));
  }

  return (
    <SliderRow
      icon="speedometer"
      tint="blue"
      title={t('voice.settings.rate')}
      value={speechRate}
      {...SPEECH_RATE_RANGE}
      formatValue={(value) => `${t('common.number', { value, minimumFractionDigits: 1 })}×`}
      onChange={changeRate}
    />
  );
}

export function WakePhraseRow({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { mutate: updateSettings } = useUpdateSettings();
  const requestMicrophone = useRequestMicrophone();
  const access = useAppSelector((state) => selectVoice(state).access);
  const title = t('voice.wake.title', { phrase: WAKE_PHRASE });

  async function enableWakePhrase() {
    const mode = await requestMicrophone();
    if (!mode) return;
    if (mode.isOnDevice) return updateSettings({ wakeWordEnabled: true });
    const opensHandsFree = await askConfirmation({
      icon: 'shield-lock-outline',
      title: t('voice.wake.unavailableTitle', { phrase: WAKE_PHRASE }),
      message: t('voice.wake.unavailableMessage'),
      confirmLabel: t('voice.handsFree.tapToTalk'),
      cancelLabel: t('common.notNow'),
    });
    if (opensHandsFree) openHandsFree();
  }

  /** The setting belongs to the account, so it can be on where this device cannot follow it. */
  function getStatus() {
    if (!isEnabled || !access) return 'description';
    if (access.permission !== 'granted') return 'needsPermission';
    return access.mode?.isOnDevice ? 'description' : 'needsModel';
  }

  return (
    <ListRow
      icon="ear-hearing"
      tint="green"
      title={title}
      description={t(`voice.wake.${getStatus()}`)}
      trailing={
        <Switch
          aria-label={title}
          value={isEnabled}
          onValueChange={(value) => (value ? void enableWakePhrase() : updateSettings({ wakeWordEnabled: false }))}
        />
      }
    />
  );
}
