import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { MediaThumbnail } from '@/components/library/MediaThumbnail';
import { MEDIA_ICONS, type MediaKind } from '@/constants/media';
import { radius, spacing } from '@/constants/tokens';
import { useElapsedSeconds } from '@/hooks/create/use-elapsed-seconds';
import { useFollowJob } from '@/hooks/create/use-follow-job';
import { useJobActions } from '@/hooks/create/use-job-actions';
import { openMedia } from '@/hooks/library/navigation';
import { useIsOnline } from '@/hooks/use-online';
import type { MediaJob } from '@/services/api/generated';
import { isUnfinished } from '@/state/create/jobs';
import { formatDuration, getMediaKind } from '@/utils/media';

const TILE_SIZE = 52;

/** Providers report no progress, so the bar approaches its end at a pace that suits the kind. */
const TYPICAL_SECONDS: Record<MediaKind, number> = { image: 15, video: 60, music: 30, sfx: 6 };

export function JobCard({ job }: { job: MediaJob }) {
  if (isUnfinished(job)) return <UnfinishedJob job={job} />;
  return job.status === 'succeeded' ? <SucceededJob job={job} /> : <RefundedJob job={job} />;
}

function UnfinishedJob({ job }: { job: MediaJob }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useJobActions(job);
  const elapsedSeconds = useElapsedSeconds(job.startedAt ? Date.parse(job.startedAt) : undefined);
  useFollowJob(job.id);
  const kind = getMediaKind(job.type);
  const isQueued = job.status === 'queued';
  const status = isQueued ? t('create.job.queued') : t('create.job.running', { time: formatDuration(elapsedSeconds) });

  return (
    <Card style={styles.row}>
      <IconTile {...MEDIA_ICONS[kind]} size={TILE_SIZE} />
      <JobSummary job={job} status={isOnline ? status : t('create.job.offline')}>
        {!isQueued && (
          <View style={styles.progress}>
            <ProgressBar
              label={t('create.job.progress')}
              progress={0.95 * (1 - Math.exp((-2 * elapsedSeconds) / TYPICAL_SECONDS[kind]))}
            />
          </View>
        )}
      </JobSummary>
      {isQueued && (
        <Button
          isCompact
          variant="text"
          label={t('common.cancel')}
          isLoading={actions.isPending}
          isDisabled={!isOnline}
          onPress={actions.cancelJob}
        />
      )}
    </Card>
  );
}

function SucceededJob({ job }: { job: MediaJob }) {
  const { t } = useTranslation();
  const kind = getMediaKind(job.type);
  return (
    <Card onPress={() => openMedia(job.id)} style={styles.row}>
      <MediaThumbnail
        isSmall
        id={job.id}
        kind={kind}
        thumbnailUrl={job.thumbnailUrl}
        videoUrl={kind === 'video' ? job.outputUrl : undefined}
        style={styles.thumbnail}
      />
      <JobSummary job={job} status={t('create.job.succeeded', { count: job.creditsReserved })} />
      <Icon name="chevron-right" />
    </Card>
  );
}

function RefundedJob({ job }: { job: MediaJob }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useJobActions(job);
  const isFailed = job.status === 'failed';

  function describeFailure() {
    if (job.errorCode === 'provider_refusal') return job.errorMessage || t('create.job.refused');
    return t(job.errorCode === 'provider_timeout' ? 'create.job.timedOut' : 'create.job.error');
  }

  return (
    <Card style={styles.refunded}>
      <View style={styles.heading}>
        <IconTile
          icon={isFailed ? 'alert-circle-outline' : 'cancel'}
          tint={isFailed ? 'red' : 'slate'}
          size={TILE_SIZE}
        />
        <JobSummary
          job={job}
          status={t(isFailed ? 'create.job.failed' : 'create.job.cancelled', { count: job.creditsReserved })}
        />
        <IconButton
          icon="close"
          label={t('create.job.dismiss')}
          isDisabled={!isOnline || actions.isPending}
          onPress={actions.dismissJob}
        />
      </View>
      <View style={styles.heading}>
        <AppText variant="caption" color={isFailed ? 'error' : 'onSurfaceVariant'} style={styles.summary}>
          {isFailed ? describeFailure() : t('create.job.neverStarted')}
        </AppText>
        <Button
          isCompact
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          isLoading={actions.isPending}
          isDisabled={!isOnline}
          onPress={actions.retryJob}
        />
      </View>
    </Card>
  );
}

function JobSummary({ job, status, children }: { job: MediaJob; status: string; children?: ReactNode }) {
  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {job.prompt}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {status}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  refunded: { gap: spacing.sm, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  progress: { marginTop: spacing.xs },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
});
