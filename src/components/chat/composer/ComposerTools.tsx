import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ModelSheet } from '@/components/common/ModelSheet';
import { useAccount } from '@/hooks/use-account';
import { isModelLocked, useModels } from '@/hooks/use-models';
import { useCheckAccess } from '@/hooks/use-paywall';
import { useAppDispatch } from '@/hooks/use-store';
import type { ModelInfo } from '@/services/api/generated';
import { draftActions } from '@/state/chat/drafts';
import { settingsQuery } from '@/state/queries';

interface ToolProps {
  conversationId: string;
  model: ModelInfo;
}

const ACTIVE_COLORS = { color: 'onPrimaryContainer', background: 'primaryContainer' } as const;

/** Switches between a search model and the user's chat model. */
export function WebSearchButton({ conversationId, model }: ToolProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const checkAccess = useCheckAccess();
  const user = useAccount();
  const defaultModelId = useQuery(settingsQuery).data?.defaultModelId;
  const [previousModelId, setPreviousModelId] = useState<string>();
  const chatModels = useModels('chat');
  const searchModels = useModels('search');
  const isSearching = model.kind === 'search';

  const searchModel = searchModels.find((candidate) => !isModelLocked(candidate, user)) ?? searchModels[0];
  const chatModel = chatModels.find(({ id }) => id === (previousModelId ?? defaultModelId)) ?? chatModels[0];
  const nextModel = isSearching ? chatModel : searchModel;
  if (!nextModel) return null;

  function switchModel(target: ModelInfo) {
    if (!checkAccess([target], 0)) return;
    setPreviousModelId(model.id);
    dispatch(draftActions.modelsChanged({ conversationId, changes: { modelId: target.id } }));
  }

  return (
    <IconButton
      icon="web"
      label={t(isSearching ? 'chat.composer.searchOff' : 'chat.composer.searchOn')}
      {...(isSearching ? ACTIVE_COLORS : { color: 'onSurface' })}
      onPress={() => switchModel(nextModel)}
    />
  );
}

export function CompareButton({ conversationId, model, compareModel }: ToolProps & { compareModel?: ModelInfo }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherModels = useModels('chat', 'search').filter(({ id }) => id !== model.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (otherModels.length === 0) return null;

  return (
    <>
      <IconButton
        icon="compare-horizontal"
        label={t('chat.compare.action')}
        {...(compareModel ? ACTIVE_COLORS : { color: 'onSurface' })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ModelSheet
          title={t('chat.compare.pickerTitle', { model: model.displayName })}
          footnote={t('chat.compare.footnote')}
          models={otherModels}
          selectedModelId={compareModel?.id}
          onSelect={({ id }) =>
            dispatch(draftActions.modelsChanged({ conversationId, changes: { compareModelId: id } }))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
