import { useQuery } from '@tanstack/react-query';

import { useModels } from '@/hooks/use-models';
import type { ModelInfo } from '@/services/api/generated';
import { settingsQuery } from '@/state/queries';

import { useSession } from './use-runtime';

/** Returns the first that the catalog has of preferredModelId, the watch's choice and the account's default. */
export function useChatModel(preferredModelId?: string): ModelInfo | undefined {
  const models = useModels('chat', 'search');
  const watchModelId = useSession()?.modelId;
  const defaultModelId = useQuery(settingsQuery).data?.defaultModelId;
  return [preferredModelId, watchModelId, defaultModelId]
    .map((modelId) => models.find(({ id }) => id === modelId))
    .find(Boolean);
}
