import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ModelSheet } from '@/components/common/ModelSheet';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useModel, useModels } from '@/hooks/use-models';
import { useUpdateSettings } from '@/hooks/use-settings';
import type { Settings } from '@/services/api/generated';

import { SliderRow } from './SliderRow';

const MAX_TEMPERATURE = 1.5;

export function AssistantSection({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const models = useModels('chat', 'search');
  const defaultModel = useModel(settings.defaultModelId);
  const { mutate: updateSettings } = useUpdateSettings();
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  return (
    <>
      <SectionLabel>{t('settings.sections.assistant')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="robot-outline"
          tint="pink"
          title={t('settings.model.title')}
          description={defaultModel?.displayName}
          onPress={() => setIsChoosingModel(true)}
        />
        <ListRow
          icon="script-text-outline"
          tint="indigo"
          title={t('settings.instructions.title')}
          description={t(settings.systemPrompt ? 'settings.instructions.inUse' : 'settings.instructions.description')}
          onPress={() => router.navigate('/settings/instructions')}
        />
        <SliderRow
          icon="dice-5-outline"
          tint="orange"
          title={t('settings.temperature.title')}
          value={settings.temperature}
          minimum={0}
          maximum={MAX_TEMPERATURE}
          step={0.1}
          formatValue={(value) => t('common.number', { value, minimumFractionDigits: 1 })}
          describeValue={(value) => t(`settings.temperature.${getTemperatureLevel(value)}`)}
          onChange={(temperature) => updateSettings({ temperature })}
        />
      </RowCard>
      {isChoosingModel && (
        <ModelSheet
          title={t('settings.model.title')}
          footnote={t('settings.model.note')}
          models={models}
          selectedModelId={settings.defaultModelId}
          onSelect={(model) => updateSettings({ defaultModelId: model.id })}
          onClose={() => setIsChoosingModel(false)}
        />
      )}
    </>
  );
}

function getTemperatureLevel(temperature: number) {
  if (temperature < 0.5) return 'low';
  return temperature <= 1 ? 'medium' : 'high';
}
