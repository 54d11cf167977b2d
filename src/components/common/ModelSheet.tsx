import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { isModelLocked, useModelDescription } from '@/hooks/use-models';
import { useCheckAccess } from '@/hooks/use-paywall';
import type { ModelInfo } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Card } from './Card';
import { ChipGroup, Tag } from './Chips';
import { Icon } from './Icon';
import { ModelAvatar } from './ModelAvatar';
import { Sheet } from './Sheet';

const FILTERS = {
  all: () => true,
  free: (model: ModelInfo) => model.tier === 'free',
  vision: (model: ModelInfo) => model.supportsVision,
  search: (model: ModelInfo) => model.kind === 'search',
};

type Filter = keyof typeof FILTERS;

interface ModelSheetProps {
  models: ModelInfo[];
  selectedModelId?: string;
  title?: string;
  footnote?: string;
  onSelect: (model: ModelInfo) => void;
  onClose: () => void;
}

/** The picker for chat and search models. Choosing a locked one opens the Store. */
export function ModelSheet({ models, selectedModelId, title, footnote, onSelect, onClose }: ModelSheetProps) {
  const { t } = useTranslation();
  const checkAccess = useCheckAccess();
  const [filter, setFilter] = useState<Filter>('all');
  const filterOptions = (Object.keys(FILTERS) as Filter[])
    .filter((value) => models.some(FILTERS[value]))
    .map((value) => ({ value, label: t(`common.models.filters.${value}`) }));

  function selectModel(model: ModelInfo) {
    playHaptic('select');
    onClose();
    if (checkAccess([model], 0)) onSelect(model);
  }

  return (
    <Sheet title={title ?? t('common.models.choose')} onClose={onClose}>
      <ChipGroup label={t('common.models.filter')} options={filterOptions} value={filter} onChange={setFilter} />
      {models.filter(FILTERS[filter]).map((model) => (
        <ModelRow
          key={model.id}
          model={model}
          isSelected={model.id === selectedModelId}
          onPress={() => selectModel(model)}
        />
      ))}
      {footnote !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {footnote}
        </AppText>
      )}
    </Sheet>
  );
}

function ModelRow({ model, isSelected, onPress }: { model: ModelInfo; isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const description = useModelDescription(model);
  const isLocked = isModelLocked(model, useAccount());
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress} style={styles.row}>
      <ModelAvatar avatar={model.avatar} size={40} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <View style={styles.name}>
            <AppText variant="bodyStrong">{model.displayName}</AppText>
            {model.supportsVision && <Tag label={t('common.models.vision')} />}
            {model.kind === 'search' && <Tag label={t('common.models.filters.search')} />}
            {model.supportsReasoning && <Tag label={t('common.models.reasoning')} />}
          </View>
          {isLocked && <Tag label={t('common.plans.plus')} icon="lock-outline" isAccented />}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.models.price', { count: model.costPer1kTokens ?? 0 })}
        </AppText>
      </View>
      {isSelected && !isLocked && <Icon name="check-circle" color="primary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.xxs },
});
