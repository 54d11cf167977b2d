import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, RowCard } from '@/components/common/Card';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { sizes, spacing } from '@/constants/tokens';
import { useMediaActions } from '@/hooks/library/use-media-actions';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsOnline } from '@/hooks/use-online';
import { getFailureCode } from '@/services/api/failure';
import type { MediaJob } from '@/services/api/generated';
import { createJobQuery, jobsQuery } from '@/state/create/jobs';
import { formatDate } from '@/utils/dates';
import { getMediaKind } from '@/utils/media';

import { DeletedItemScreen } from './DeletedItemScreen';
import { MediaView } from './MediaView';

export function MediaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useQuery({
    ...createJobQuery(id),
    placeholderData: () => queryClient.getQueryData(jobsQuery.queryKey)?.find((job) => job.id === id),
  });
  const job = query.data;
  const isDeleted = getFailureCode(query.error) === 'not_found';

  if (job?.outputUrl && !isDeleted) {
    return <MediaDetail job={job} url={job.outputUrl} isRefreshing={query.isFetching} onRefresh={query.refetch} />;
  }
  if (job || isDeleted) return <DeletedItemScreen />;
  return (
    <Screen header={<StackHeader />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

interface MediaDetailProps {
  job: MediaJob;
  url: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function MediaDetail({ job, url, isRefreshing, onRefresh }: MediaDetailProps) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const { saving, sharing, editing, reusePrompt, confirmDeletion, isDeleting } = useMediaActions(
    job,
    url,
    navigateBack,
  );

  const header = (
    <StackHeader title={t(`library.types.${job.type}`)}>
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        color="onSurface"
        isDisabled={!isOnline || isDeleting}
        onPress={confirmDeletion}
      />
    </StackHeader>
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label={t('common.save')}
        isLoading={saving.isPending}
        onPress={() => saving.mutate()}
        style={styles.button}
      />
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <MediaView job={job} isRefreshing={isRefreshing} onRefresh={onRefresh} />
        <Card style={styles.promptCard}>
          <View style={styles.promptRow}>
            <AppText selectable style={styles.prompt}>
              {job.prompt}
            </AppText>
            <IconButton
              icon="content-copy"
              label={t('library.media.copyPrompt')}
              size={sizes.smallIcon}
              onPress={() => copyText(job.prompt)}
            />
          </View>
          <View style={styles.promptActions}>
            <Button
              isCompact
              variant="outlined"
              icon="refresh"
              label={t('library.media.reusePrompt')}
              onPress={reusePrompt}
            />
            {getMediaKind(job.type) === 'image' && (
              <Button
                isCompact
                variant="outlined"
                icon="image-edit-outline"
                label={t('library.media.editImage')}
                isLoading={editing.isPending}
                isDisabled={!isOnline}
                onPress={() => editing.mutate()}
              />
            )}
          </View>
        </Card>
        <RowCard>
          <ListRow title={t('library.media.model')} value={job.modelName} />
          <ListRow title={t('library.media.cost')} value={t('common.credits', { count: job.creditsReserved })} />
          <ListRow title={t('library.media.created')} value={formatDate(job.createdAt, 'll', i18n.language)} />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.lg },
  promptCard: { paddingTop: spacing.xs, paddingRight: spacing.xs },
  promptRow: { flexDirection: 'row' },
  prompt: { flex: 1, paddingVertical: spacing.md },
  promptActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
