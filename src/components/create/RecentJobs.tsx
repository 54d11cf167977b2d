import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Skeleton } from '@/components/common/Skeleton';
import { radius, spacing } from '@/constants/tokens';
import { jobsQuery } from '@/state/create/jobs';

import { JobCard } from './JobCard';

const SKELETON_HEIGHT = 78;

export function RecentJobs() {
  const { t } = useTranslation();
  // JobWatcher does the polling.
  const { data: jobs, isLoading, isPaused, refetch } = useQuery({ ...jobsQuery, refetchInterval: false });

  function renderJobs() {
    if (isLoading) return <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />;
    if (jobs?.length) return jobs.map((job) => <JobCard key={job.id} job={job} />);
    const failureText = t(isPaused ? 'common.notSavedMessage' : 'common.loadFailed');
    return (
      <Card style={styles.notice}>
        <IconTile icon="creation-outline" tint="violet" size={44} />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {jobs ? t('create.recentEmpty') : failureText}
        </AppText>
        {!jobs && !isPaused && <Button isCompact variant="tonal" label={t('common.retry')} onPress={() => refetch()} />}
      </Card>
    );
  }

  return (
    <>
      <SectionLabel>{t('create.recent')}</SectionLabel>
      {renderJobs()}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md, padding: spacing.xl, borderStyle: 'dashed' },
});
