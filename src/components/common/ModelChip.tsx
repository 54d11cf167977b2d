import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { useModels } from '@/hooks/use-models';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { createStyles } from '@/hooks/use-theme';
import type { ModelInfo } from '@/services/api/generated';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ModelAvatar } from './ModelAvatar';
import { ModelSheet } from './ModelSheet';
import { Skeleton } from './Skeleton';
import { Touchable } from './Touchable';

interface ModelChipProps {
  model: ModelInfo | undefined;
  footnote?: string;
  onSelect: (model: ModelInfo) => void;
}

/** Shows the current chat model, and opens the picker. */
export function ModelChip({ model, footnote, onSelect }: ModelChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const models = useModels('chat', 'search');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasAvatar = !useIsNarrowWindow();
  if (!model) return <Skeleton width={112} height={40} borderRadius={radius.pill} />;

  return (
    <>
      <Touchable
        aria-label={t('common.models.current', { model: model.displayName })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, !hasAvatar && styles.narrowChip]}>
          {hasAvatar && <ModelAvatar avatar={model.avatar} size={28} />}
          <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
            {model.displayName}
          </AppText>
          <Icon name="chevron-down" size={sizes.smallIcon} color="onSurface" />
        </View>
      </Touchable>
      {isPickerOpen && (
        <ModelSheet
          models={models}
          selectedModelId={model.id}
          footnote={footnote}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  narrowChip: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm },
  name: { flexShrink: 1 },
}));
