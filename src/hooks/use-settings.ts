import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getSettings, updateSettings, type Settings } from '@/services/api/generated';
import { settingsQuery } from '@/state/queries';

import { useShowFailure } from './use-failure';

const MUTATION_KEY = ['updateSettings'];

/** Returns the signed-in user's settings, or undefined until they have loaded. */
export function useSettings(): Settings | undefined {
  return useQuery(settingsQuery).data;
}

/**
 * Returns the mutation that changes some settings, as in `mutate({ temperature: 1 })`. A change shows
 * at once. If it cannot be saved, it is undone and the user is told.
 */
export function useUpdateSettings() {
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const { queryKey } = settingsQuery;

  function applyChanges(changes: Partial<Settings>) {
    queryClient.setQueryData(queryKey, (settings) => settings && { ...settings, ...changes });
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    // PUT replaces every field, so the requests are sent one at a time.
    scope: { id: 'settings' },
    async mutationFn(changes: Partial<Settings>) {
      // The cached settings could be older than a change from another device.
      const { data: storedSettings } = await getSettings();
      await updateSettings({ body: { ...storedSettings, ...changes } });
    },
    async onMutate(changes): Promise<Partial<Settings>> {
      const previous = queryClient.getQueryData(queryKey);
      if (!previous) return {};
      await queryClient.cancelQueries({ queryKey });
      applyChanges(changes);
      return Object.fromEntries(Object.entries(previous).filter(([name]) => name in changes));
    },
    onError(error, _changes, previousValues = {}) {
      applyChanges(previousValues);
      showFailure(error);
    },
    onSettled() {
      // A refetch before the last queued change is saved would undo that change on screen.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
