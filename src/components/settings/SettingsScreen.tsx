import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { TabHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { VoiceSection } from '@/components/voice/VoiceSettings';
import { useAccount } from '@/hooks/use-account';
import { useAppSelector } from '@/hooks/use-store';
import { selectAppearance } from '@/state/appearance';

import { AccountSection } from './AccountSection';
import { AssistantSection } from './AssistantSection';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useAccount();
  const { mode, accent } = useAppSelector(selectAppearance);
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <ProfileCard user={user} />
        <AssistantSection />
        <VoiceSection />

        <SectionLabel>{t('settings.sections.app')}</SectionLabel>
        <RowCard>
          <ListRow
            icon="palette-outline"
            tint="sky"
            title={t('settings.appearance.title')}
            description={`${t(`settings.appearance.modes.${mode}`)} · ${t(`settings.appearance.accents.${accent}`)}`}
            onPress={() => router.push('/settings/appearance')}
          />
          <LanguageRow />
          <ListRow
            icon="shield-lock-outline"
            tint="green"
            title={t('settings.about.title')}
            description={t('settings.about.description')}
            onPress={() => router.push('/settings/about')}
          />
        </RowCard>

        {user && <AccountSection user={user} />}
      </ScrollContent>
    </Screen>
  );
}
