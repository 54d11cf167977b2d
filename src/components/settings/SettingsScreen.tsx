import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { TabHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { VoiceSection } from '@/components/voice/VoiceSettings';
import { useAppSelector } from '@/hooks/use-store';
import { selectAppearance } from '@/state/appearance';
import { accountQuery, settingsQuery } from '@/state/queries';

import { AccountSection } from './AccountSection';
import { AssistantSection } from './AssistantSection';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useQuery(accountQuery);
  const settings = useQuery(settingsQuery);
  const { mode, accent } = useAppSelector(selectAppearance);
  const header = <TabHeader title={t('common.tabs.settings')} />;

  if (!account.data || !settings.data) {
    const query = {
      error: account.error ?? settings.error,
      isFetching: account.isFetching || settings.isFetching,
      refetch: () => Promise.all([account.refetch(), settings.refetch()]),
    };
    return (
      <Screen isTab header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      <ScrollContent>
        <ProfileCard user={account.data} />
        <AssistantSection settings={settings.data} />
        <VoiceSection />

        <SectionLabel>{t('settings.sections.app')}</SectionLabel>
        <RowCard>
          <ListRow
            icon="palette-outline"
            tint="sky"
            title={t('settings.appearance.title')}
            description={`${t(`settings.appearance.modes.${mode}`)} · ${t(`settings.appearance.accents.${accent}`)}`}
            onPress={() => router.navigate('/settings/appearance')}
          />
          <LanguageRow />
          <ListRow
            icon="shield-lock-outline"
            tint="green"
            title={t('settings.about.title')}
            description={t('settings.about.description')}
            onPress={() => router.navigate('/settings/about')}
          />
        </RowCard>

        <AccountSection user={account.data} />
      </ScrollContent>
    </Screen>
  );
}
