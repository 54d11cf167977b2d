import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/Chips';
import { SecondsSlider } from '@/components/library/SecondsSlider';
import { AUDIO_DURATION_RANGES, VIDEO_DURATIONS } from '@/constants/media';
import { spacing } from '@/constants/tokens';
import type { CreateFormValues } from '@/state/create/slice';

const SIZES = ['square', 'portrait', 'landscape'] as const;

interface FieldProps {
  control: Control<CreateFormValues>;
}

export function SizeField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'size' });
  const options = SIZES.map((size) => ({
    value: size,
    label: t(`create.sizes.${size}`),
    icon: `crop-${size}` as const,
  }));
  return <ChipGroup label={t('create.size')} options={options} value={field.value} onChange={field.onChange} />;
}

export function VideoDurationField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'durationSeconds' });
  const options = VIDEO_DURATIONS.map((seconds) => ({
    value: seconds,
    label: t('create.seconds', { count: seconds }),
    icon: 'timer-outline' as const,
  }));
  return (
    <ChipGroup isWrapping label={t('create.length')} options={options} value={field.value} onChange={field.onChange} />
  );
}

export function AudioDurationField({ control, kind }: FieldProps & { kind: 'music' | 'sfx' }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'durationSeconds' });
  const { min, max } = AUDIO_DURATION_RANGES[kind];
  const seconds = field.value ?? min;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('create.length')}</AppText>
        <AppText color="onSurfaceVariant">{t('create.seconds', { count: seconds })}</AppText>
      </View>
      <SecondsSlider
        label={t('create.length')}
        min={min}
        max={max}
        step={1}
        value={seconds}
        onChange={field.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 0 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
