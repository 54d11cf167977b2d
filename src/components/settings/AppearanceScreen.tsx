import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, RowCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ACCENT_NAMES } from '@/constants/accents';
import { TEXT_SCALE_RANGE } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';
import { appearanceChanged, selectAppearance, type AppearanceState } from '@/state/appearance';

import { AccentPreview } from './AccentPreview';
import { SliderRow } from './SliderRow';

const MODES = [
  { name: 'system', icon: 'theme-light-dark' },
  { name: 'light', icon: 'white-balance-sunny' },
  { name: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { mode, accent, textScale } = useAppSelector(selectAppearance);

  function changeAppearance(changes: Partial<AppearanceState>) {
    playHaptic('select');
    dispatch(appearanceChanged(changes));
  }

  return (
    <Screen header={<StackHeader title={t('settings.appearance.title')} />}>
      <ScrollContent>
        <SectionLabel>{t('settings.appearance.mode')}</SectionLabel>
        <View role="radiogroup" aria-label={t('settings.appearance.mode')} style={styles.grid}>
          {MODES.map(({ name, icon }) => (
            <Card
              key={name}
              role="radio"
              aria-checked={name === mode}
              isSelected={name === mode}
              onPress={() => changeAppearance({ mode: name })}
              style={styles.option}
            >
              <Icon name={icon} color={name === mode ? 'primary' : 'onSurfaceVariant'} />
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {t(`settings.appearance.modes.${name}`)}
              </AppText>
            </Card>
          ))}
        </View>

        <SectionLabel>{t('settings.appearance.accent')}</SectionLabel>
        <View role="radiogroup" aria-label={t('settings.appearance.accent')} style={styles.grid}>
          {ACCENT_NAMES.map((name) => (
            <Card
              key={name}
              role="radio"
              aria-checked={name === accent}
              isSelected={name === accent}
              onPress={() => changeAppearance({ accent: name })}
              style={styles.option}
            >
              <AccentPreview accent={name} isSelected={name === accent} />
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {t(`settings.appearance.accents.${name}`)}
              </AppText>
            </Card>
          ))}
        </View>

        <SectionLabel>{t('settings.appearance.text')}</SectionLabel>
        <RowCard>
          <SliderRow
            icon="format-size"
            tint="indigo"
            title={t('settings.appearance.textSize')}
            value={textScale}
            {...TEXT_SCALE_RANGE}
            formatValue={(value) => t('common.number', { value, style: 'percent' })}
            onChange={(value) => changeAppearance({ textScale: value })}
          />
          <View style={styles.sample}>
            <AppText color="onPrimaryContainer" style={[styles.bubble, styles.prompt]}>
              {t('settings.appearance.samplePrompt')}
            </AppText>
            <AppText style={[styles.bubble, styles.reply]}>{t('settings.appearance.sampleReply')}</AppText>
          </View>
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  sample: { gap: spacing.sm, padding: spacing.lg },
  bubble: { maxWidth: '85%', paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.card },
  prompt: { alignSelf: 'flex-end', backgroundColor: colors.primaryContainer },
  reply: { alignSelf: 'flex-start', backgroundColor: colors.surfaceVariant },
}));
