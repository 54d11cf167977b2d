import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { cancelJob, deleteJob, type MediaJob } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { jobsQuery, storeJob, submitJob, updateJobs } from '@/state/create/jobs';
import { removeLibraryItem } from '@/state/library/queries';
import { calculateJobCost } from '@/utils/media';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useModel } from '../use-models';
import { useCheckAccess } from '../use-paywall';
import { useAppDispatch } from '../use-store';

/** Deletes a job on the server and from every cached list. */
export function useDeleteJob() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id: string) {
      await deleteJob({ path: { id } }).catch((error: unknown) => {
        if (getFailureCode(error) !== 'not_found') throw error;
      });
      removeLibraryItem(queryClient, id);
      await updateJobs(queryClient, (jobs) => jobs.filter((job) => job.id !== id));
    },
    onError: useShowFailure(),
  });
}

/** The actions of a job card. */
export function useJobActions(job: MediaJob) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const showFailure = useShowFailure();
  const checkAccess = useCheckAccess();
  const model = useModel(job.modelId);
  const deletion = useDeleteJob();

  const cancellation = useMutation({
    mutationFn: async () => storeJob(queryClient, (await cancelJob({ path: { id: job.id } })).data),
    onError(error) {
      if (getFailureCode(error) !== 'conflict') return showFailure(error);
      showSnackbar({ message: t('create.job.alreadyStarted') });
      void queryClient.invalidateQueries({ queryKey: jobsQuery.queryKey });
    },
  });

  const retry = useMutation({
    mutationFn: ({ type, modelId, prompt, params, uploadId }: MediaJob) =>
      dispatch(submitJob({ type, modelId, prompt, params, uploadId })),
    onSuccess() {
      playHaptic('impact');
      deletion.mutate(job.id);
    },
    onError: showFailure,
  });

  return {
    isPending: cancellation.isPending || retry.isPending || deletion.isPending,
    cancelJob: () => cancellation.mutate(),
    dismissJob: () => deletion.mutate(job.id),
    retryJob() {
      if (!model) showSnackbar({ message: t('create.job.modelGone') });
      else if (checkAccess([model], calculateJobCost(model, job.params.durationSeconds))) retry.mutate(job);
    },
  };
}
