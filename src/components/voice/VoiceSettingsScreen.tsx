import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/tokens';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useReadAloud } from '@/hooks/voice/use-read-aloud';
import type { Voice } from '@/services/api/generated';
import { settingsQuery } from '@/state/queries';
import { voicesQuery } from '@/state/voice/speech-options';

import { SpeechRateRow, WakePhraseRow } from './VoiceSettings';

export function VoiceSettingsScreen() {
  const { t } = useTranslation();
  const settingsResult = useQuery(settingsQuery);
  const voicesResult = useQuery(voicesQuery);
  const settings = settingsResult.data;
  const voices = voicesResult.data;
  return (
    <Screen header={<StackHeader title={t('voice.settings.section')} />}>
      {settings && voices ? (
        <ScrollContent>
          <SectionLabel>{t('voice.settings.voice')}</SectionLabel>
          <RowCard>
            {voices.map((voice) => (
              <VoiceRow key={voice.id} voice={voice} isSelected={voice.id === settings.voiceId} />
            ))}
          </RowCard>
          <RowCard>
            <SpeechRateRow speechRate={settings.speechRate} />
          </RowCard>
          <SectionLabel>{t('voice.handsFree.open')}</SectionLabel>
          <RowCard>
            <WakePhraseRow isEnabled={settings.wakeWordEnabled} />
            <ListRow
              icon="widgets-outline"
              tint="orange"
              title={t('voice.widget.title')}
              description={t('voice.widget.instructions')}
            />
          </RowCard>
        </ScrollContent>
      ) : (
        <QueryFallback query={settings ? voicesResult : settingsResult} />
      )}
    </Screen>
  );
}

function VoiceRow({ voice, isSelected }: { voice: Voice; isSelected: boolean }) {
  const { t, i18n } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  const name = voice.name[i18n.language] ?? voice.name.en;
  const preview = useReadAloud({ markdown: t('voice.settings.voiceSample', { name }), voiceId: voice.id });

  function selectVoice() {
    updateSettings({ voiceId: voice.id });
    if (!preview.isReading) preview.toggleReading();
  }

  return (
    <View style={styles.row}>
      <Touchable role="radio" aria-checked={isSelected} onPress={selectVoice} style={styles.choice}>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'primary' : 'outline'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {voice.description[i18n.language] ?? voice.description.en}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={preview.isReading ? 'stop' : 'play'}
        label={preview.isReading ? preview.label : t('voice.settings.preview', { name })}
        color={preview.isReading ? 'onPrimary' : 'onPrimaryContainer'}
        background={preview.isReading ? 'primary' : 'primaryContainer'}
        onPress={preview.toggleReading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
