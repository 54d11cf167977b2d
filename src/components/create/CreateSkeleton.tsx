import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radius, sizes, spacing } from '@/constants/tokens';

/** The outline of the kind switcher, the prompt, the options and the Create button. */
export function CreateSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
      <Skeleton height={132} borderRadius={radius.card} />
      <Skeleton height={68} borderRadius={radius.card} />
      <Skeleton width="70%" height={36} borderRadius={radius.pill} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
