import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { readEventStream } from '@/services/api/event-stream';
import { ApiFailure, getFailureCode } from '@/services/api/failure';
import {
  estimatePhotoPrices,
  estimateToolRun,
  getPhotoAnalysis,
  getToolRun,
  type ToolRequest,
  type ToolRun,
} from '@/services/api/generated';
import { zToolDoneEvent, zToolProgress, zToolStartEvent } from '@/services/api/generated/zod.gen';

import { invalidateLibrary } from '../library/queries';
import { accountQuery } from '../queries';

/** Polling follows a run whose event stream has dropped, or that began before the app did. */
const RUN_POLL_INTERVAL_MS = 2000;
const ESTIMATE_LIFETIME_MS = 60_000;
/** Exceeds the five minutes that the server allows a scan or an analysis. */
export const VISION_TIMEOUT_MS = 330_000;

export const photoPricesQuery = queryOptions({
  queryKey: ['photo-prices'],
  queryFn: async ({ signal }) => (await estimatePhotoPrices({ signal })).data,
});

export function createAnalysisQuery(id: string) {
  return queryOptions({
    queryKey: ['photo-analysis', id],
    queryFn: async ({ signal }) => (await getPhotoAnalysis({ path: { id }, signal })).data,
  });
}

/** `revision` distinguishes states of a document that keep its id. */
export function createEstimateQuery(request: ToolRequest | undefined, revision: unknown) {
  return queryOptions({
    queryKey: ['tool-estimate', request, revision],
    queryFn: request ? async ({ signal }) => (await estimateToolRun({ body: request, signal })).data : skipToken,
    gcTime: ESTIMATE_LIFETIME_MS,
    meta: { isTransient: true },
  });
}

export function createToolRunQuery(id: string) {
  const queryKey = ['tool-run', id];
  return queryOptions({
    queryKey,
    async queryFn({ client, signal }): Promise<ToolRun> {
      const { data: run } = await getToolRun({ path: { id }, signal });
      const wasRunning = client.getQueryData<ToolRun>(queryKey)?.status === 'running';
      if (wasRunning && run.status !== 'running') refreshBalanceAndLibrary(client);
      return run;
    },
    refetchInterval: ({ state }) =>
      state.data?.status === 'running' && getFailureCode(state.error) !== 'not_found' && RUN_POLL_INTERVAL_MS,
  });
}

export function refreshBalanceAndLibrary(queryClient: QueryClient) {
  void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
  void invalidateLibrary(queryClient);
}

export function storeEndedRun(queryClient: QueryClient, run: ToolRun) {
  const { queryKey } = createToolRunQuery(run.id);
  // A poll that is in flight would overwrite the result with an older state.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, run);
  refreshBalanceAndLibrary(queryClient);
}

/** Resolves once the server has accepted `request`. Its events then keep the run's query current. */
export function startToolRun(queryClient: QueryClient, request: ToolRequest & { id: string }): Promise<void> {
  const { queryKey } = createToolRunQuery(request.id);
  return new Promise((resolve, reject) => {
    readEventStream({ path: '/tools/run', body: request }, ({ name, data }) => {
      if (name === 'start') {
        queryClient.setQueryData(queryKey, zToolStartEvent.parse(data).toolRun);
        resolve();
      } else if (name === 'progress') {
        queryClient.setQueryData(queryKey, (run) => run && { ...run, progress: zToolProgress.parse(data) });
      } else if (name === 'done') {
        storeEndedRun(queryClient, zToolDoneEvent.parse(data).toolRun);
      } else if (name === 'error') {
        void queryClient.invalidateQueries({ queryKey });
      }
    }).then(() => reject(new ApiFailure('network', 'tool stream ended without a start event')), reject);
  });
}
