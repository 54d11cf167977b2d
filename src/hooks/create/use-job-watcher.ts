import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaJob } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { isUnfinished, jobsQuery } from '@/state/create/jobs';
import { creationActions } from '@/state/create/slice';
import { invalidateLibrary } from '@/state/library/queries';
import { accountQuery } from '@/state/queries';
import { getMediaKind } from '@/utils/media';

import { openCreateTab, openMedia } from '../library/navigation';
import { useFeedback } from '../use-feedback';
import { useAppDispatch } from '../use-store';

/** Polls unfinished jobs from any screen, and announces those that end while Create is not visible. */
export function useJobWatcher() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const pathname = usePathname();
  const { data: jobs } = useQuery(jobsQuery);
  const unfinishedIdsRef = useRef<string[]>([]);

  const announceJob = useEffectEvent((job: MediaJob) => {
    if (job.status === 'succeeded') {
      void invalidateLibrary(queryClient);
      if (pathname !== '/library') dispatch(creationActions.resultAdded());
    } else {
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    }
    if (job.status === 'cancelled') return;
    playHaptic(job.status === 'succeeded' ? 'success' : 'error');
    if (pathname === '/create') return;

    const kind = getMediaKind(job.type);
    const label = t('create.announce.view');
    showSnackbar(
      job.status === 'succeeded'
        ? { message: t(`create.announce.ready.${kind}`), action: { label, onPress: () => openMedia(job.id) } }
        : { message: t(`create.announce.failed.${kind}`), action: { label, onPress: openCreateTab } },
    );
  });

  useEffect(() => {
    if (!jobs) return;
    jobs
      .filter((job) => !isUnfinished(job) && unfinishedIdsRef.current.includes(job.id))
      .forEach((job) => announceJob(job));
    unfinishedIdsRef.current = jobs.filter(isUnfinished).map(({ id }) => id);
  }, [jobs]);
}
