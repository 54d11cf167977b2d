import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { spacing } from '@/constants/tokens';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import type { Settings } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage } from '@/utils/language';

type LanguageChoice = Settings['uiLanguage'];

const CHOICES: LanguageChoice[] = ['system', ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const currentChoice = useSettings()?.uiLanguage ?? 'system';
  const { mutate: updateSettings } = useUpdateSettings();
  const deviceLanguage = matchLanguage(useLocales());
  const [isChoosing, setIsChoosing] = useState(false);
  const labels = {
    ...LANGUAGE_NAMES,
    system: t('settings.language.system', { language: LANGUAGE_NAMES[deviceLanguage] }),
  };

  function chooseLanguage(uiLanguage: LanguageChoice) {
    playHaptic('select');
    setIsChoosing(false);
    updateSettings({ uiLanguage });
  }

  return (
    <>
      <ListRow
        icon="translate"
        tint="blue"
        title={t('settings.language.title')}
        description={labels[currentChoice]}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsChoosing(false)}>
          <View role="radiogroup" aria-label={t('settings.language.title')} style={styles.group}>
            {CHOICES.map((choice) => (
              <Card
                key={choice}
                role="radio"
                aria-checked={choice === currentChoice}
                isSelected={choice === currentChoice}
                onPress={() => chooseLanguage(choice)}
                style={styles.choice}
              >
                <AppText variant="bodyStrong" style={styles.label}>
                  {labels[choice]}
                </AppText>
                {choice === currentChoice && <Icon name="check-circle" color="primary" />}
              </Card>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
