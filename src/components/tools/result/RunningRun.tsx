import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/tokens';
import { OPERATION_ICONS } from '@/constants/tools';
import { useCancelRun } from '@/hooks/tools/use-result';
import { useIsOnline } from '@/hooks/use-online';
import type { ToolRun } from '@/services/api/generated';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%', '100%', '90%', '45%'] as const;

export function RunningRun({ run }: { run: ToolRun }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCancelRun(run.id);
  const { completedCount, totalCount } = run.progress;
  const hasParts = totalCount > 1;
  const title = t(`tools.run.activities.${run.operation}`);

  return (
    <Screen
      header={<StackHeader title={t(`tools.operations.${run.operation}`)} />}
      footer={
        <>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('tools.run.cancelHint')}
          </AppText>
          <Button
            variant="outlined"
            label={t('common.cancel')}
            isLoading={cancellation.isPending}
            isDisabled={!isOnline}
            onPress={() => cancellation.mutate()}
          />
        </>
      }
    >
      <ScrollContent>
        <Card style={styles.card}>
          <View style={styles.row}>
            <IconTile icon={OPERATION_ICONS[run.operation]} tint="violet" size={40} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
                {run.sourceFileName ?? t('tools.input.label')}
              </AppText>
            </View>
            {hasParts && (
              <AppText aria-live="polite" variant="label" color="primary">
                {t('tools.run.progress', { completed: completedCount, total: totalCount })}
              </AppText>
            )}
          </View>
          <ProgressBar
            label={title}
            progress={hasParts && completedCount > 0 ? completedCount / totalCount : undefined}
          />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('tools.run.leaveHint')}
          </AppText>
        </Card>
        <TextSkeleton />
      </ScrollContent>
    </Screen>
  );
}

export function TextSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} height={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  skeleton: { gap: spacing.md, padding: spacing.lg },
});
