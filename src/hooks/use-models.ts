import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ModelInfo, ModelKind, User } from '@/services/api/generated';
import { modelsQuery } from '@/state/queries';

export function useModels(...kinds: ModelKind[]): ModelInfo[] {
  const { data: models = [] } = useQuery(modelsQuery);
  return models.filter((model) => kinds.includes(model.kind));
}

/** Returns undefined until the catalog has loaded, and for a model that has left it. */
export function useModel(modelId: string | undefined): ModelInfo | undefined {
  return useQuery(modelsQuery).data?.find((model) => model.id === modelId);
}

export function useModelDescription({ description }: ModelInfo): string | undefined {
  const { i18n } = useTranslation();
  return description?.[i18n.language] ?? description?.en;
}

export function isModelLocked(model: ModelInfo, user: User | undefined): boolean {
  return model.tier === 'paid' && user?.plan === 'free';
}
