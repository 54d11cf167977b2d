import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { readEventStream } from '@/services/api/event-stream';
import { createJob, getJob, listJobs, type JobRequest, type JobStatus, type MediaJob } from '@/services/api/generated';
import { zMediaJob } from '@/services/api/generated/zod.gen';

import { accountQuery } from '../queries';
import type { AppThunk } from '../store';
import { creationActions } from './slice';

const POLL_INTERVAL_MS = 3000;

/** A job's stage only increases. */
const STAGES: Record<JobStatus, number> = { queued: 0, running: 1, succeeded: 2, failed: 2, cancelled: 2 };

export function isUnfinished({ status }: MediaJob): boolean {
  return status === 'queued' || status === 'running';
}

/** The unfinished and recent jobs, newest first. It polls while any is unfinished. */
export const jobsQuery = queryOptions({
  queryKey: ['jobs'],
  queryFn: async ({ signal }) => (await listJobs({ signal })).data.items,
  refetchInterval: ({ state }) => state.data?.some(isUnfinished) && POLL_INTERVAL_MS,
});

export function createJobQuery(id: string) {
  return queryOptions({
    queryKey: ['job', id],
    queryFn: async ({ signal }) => (await getJob({ path: { id }, signal })).data,
  });
}

/** Changes the cached list. It cancels a poll in flight, whose older answer would undo the change. */
export async function updateJobs(queryClient: QueryClient, update: (jobs: MediaJob[]) => MediaJob[]) {
  await queryClient.cancelQueries({ queryKey: jobsQuery.queryKey });
  queryClient.setQueryData(jobsQuery.queryKey, (jobs = []) => update(jobs));
}

export function storeJob(queryClient: QueryClient, job: MediaJob): Promise<void> {
  return updateJobs(queryClient, (jobs) =>
    jobs.some(({ id }) => id === job.id)
      ? jobs.map((other) => (other.id === job.id && STAGES[job.status] > STAGES[other.status] ? job : other))
      : [job, ...jobs],
  );
}

/** Stores each status of a job as it happens, until the job ends or signal aborts. */
export function followJob(queryClient: QueryClient, id: string, signal: AbortSignal): Promise<void> {
  return readEventStream({ path: `/jobs/${id}/events`, signal }, ({ name, data }) => {
    if (name === 'status') void storeJob(queryClient, zMediaJob.parse(data));
  });
}

export type JobOrder = Omit<JobRequest, 'id'>;

/** Creates a job. The same order after a lost response has the same id, so it is charged once. */
export function submitJob(order: JobOrder): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    const { id: previousId, ...previousOrder } = getState().creation.unconfirmedRequest ?? { id: undefined };
    const isRepeated = previousId !== undefined && JSON.stringify(previousOrder) === JSON.stringify(order);
    const request = { id: isRepeated ? previousId : randomUUID(), ...order };
    dispatch(creationActions.requestSent(request));
    const { data: job } = await createJob({ body: request });
    dispatch(creationActions.requestConfirmed());
    await storeJob(queryClient, job);
    void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
  };
}
