import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';
import { OPERATION_ICONS, OPERATIONS } from '@/constants/tools';
import { useAppDispatch } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import type { ToolOperation } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { toolActions } from '@/state/tools/slice';

/** The five operations in a row, which wraps when large text does not fit. */
export function OperationPicker({ operation }: { operation: ToolOperation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function selectOperation(selected: ToolOperation) {
    playHaptic('select');
    dispatch(toolActions.operationSelected(selected));
  }

  return (
    <View role="radiogroup" aria-label={t('tools.operation')} style={styles.row}>
      {OPERATIONS.map((option) => {
        const isSelected = option === operation;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOperation(option)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={OPERATION_ICONS[option]} color={color} size={24} />
            <AppText variant="tag" color={color} maxFontSizeMultiplier={1.3}>
              {t(`tools.operations.${option}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
