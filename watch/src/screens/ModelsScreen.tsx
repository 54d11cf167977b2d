import { useTranslation } from 'react-i18next';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useModels } from '@/hooks/use-models';
import type { ModelInfo } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

import { BackButton, ButtonRow, PillRow } from '../components/Buttons';
import { ModelAvatar } from '../components/Icon';
import { RoundList, ScalingItem } from '../components/RoundList';
import { WatchText } from '../components/WatchText';

interface ModelsScreenProps {
  currentModelId: string | undefined;
  onSelect(modelId: string): void;
  /** Also called after onSelect. */
  onClose(): void;
}

export function ModelsScreen({ currentModelId, onSelect, onClose }: ModelsScreenProps) {
  const { t } = useTranslation();
  const models = useModels('chat', 'search');
  useBackHandler(true, onClose);

  function describeModel({ tier, kind }: ModelInfo): string {
    const plan = t(tier === 'paid' ? 'watch.models.paid' : 'common.plans.free');
    return kind === 'search' ? `${plan} · ${t('common.models.filters.search')}` : plan;
  }

  function selectModel(modelId: string) {
    playHaptic('select');
    onSelect(modelId);
    onClose();
  }

  return (
    <RoundList>
      <ButtonRow>
        <BackButton onPress={onClose} />
      </ButtonRow>
      <WatchText role="heading" variant="title">
        {t('common.models.choose')}
      </WatchText>
      {models.map((model) => (
        <ScalingItem key={model.id}>
          <PillRow
            title={model.displayName}
            detail={describeModel(model)}
            leading={<ModelAvatar avatar={model.avatar} size={28} />}
            isChecked={model.id === currentModelId}
            onPress={() => selectModel(model.id)}
          />
        </ScalingItem>
      ))}
    </RoundList>
  );
}
