import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Tag } from '@/components/common/Chips';
import { spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { isModelLocked, useModelDescription } from '@/hooks/use-models';
import type { ModelInfo } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import type { CreateFormValues } from '@/state/create/slice';
import { calculateJobCost } from '@/utils/media';

interface ModelCardsProps {
  control: Control<CreateFormValues>;
  models: ModelInfo[];
  selectedModelId: string;
}

export function ModelCards({ control, models, selectedModelId }: ModelCardsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'modelId' });
  const durationSeconds = useWatch({ control, name: 'durationSeconds' });

  function selectModel(model: ModelInfo) {
    playHaptic('select');
    field.onChange(model.id);
  }

  return (
    <View role="radiogroup" aria-label={t('common.models.choose')} style={styles.group}>
      {models.map((model) => (
        <ModelCard
          key={model.id}
          model={model}
          cost={calculateJobCost(model, durationSeconds)}
          isSelected={model.id === selectedModelId}
          onPress={() => selectModel(model)}
        />
      ))}
    </View>
  );
}

interface ModelCardProps {
  model: ModelInfo;
  cost: number;
  isSelected: boolean;
  onPress: () => void;
}

function ModelCard({ model, cost, isSelected, onPress }: ModelCardProps) {
  const { t } = useTranslation();
  const user = useAccount();
  const description = useModelDescription(model);
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.name}>
        <AppText variant="bodyStrong">{model.displayName}</AppText>
        {isModelLocked(model, user) && <Tag icon="lock-outline" label={t('common.plans.plus')} />}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {[description, t('common.credits', { count: cost })].filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, minWidth: '47%', padding: spacing.md },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
