import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radius, spacing } from '@/constants/tokens';

const REPLY_HEIGHTS = [132, 88];

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.thread}>
      {REPLY_HEIGHTS.map((height) => (
        <View key={height} style={styles.turn}>
          <View style={styles.prompt}>
            <Skeleton width="60%" height={42} borderRadius={radius.card} />
          </View>
          <Skeleton width={112} height={20} />
          <Skeleton height={height} borderRadius={radius.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, gap: spacing.xl, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  turn: { gap: spacing.md },
  prompt: { alignItems: 'flex-end' },
});
