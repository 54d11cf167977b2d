import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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

/** The five operations in a row, which scrolls when large text does not fit. */
export function OperationPicker({ operation }: { operation: ToolOperation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function selectOperation(selected: ToolOperation) {
    playHaptic('select');
    dispatch(toolActions.operationSelected(selected));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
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
              <AppText variant="tag" color={color}>
                {t(`tools.operations.${option}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
