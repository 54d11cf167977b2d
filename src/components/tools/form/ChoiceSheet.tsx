import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { sizes, spacing } from '@/constants/tokens';
import { playHaptic } from '@/services/haptics';

export interface Choice {
  value: string | number;
  label: string;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  value: Choice['value'];
  onSelect: (value: Choice['value']) => void;
  onClose: () => void;
}

/** Short choices in two columns. */
export function ChoiceSheet({ title, choices, value, onSelect, onClose }: ChoiceSheetProps) {
  function selectChoice(choice: Choice) {
    playHaptic('select');
    onClose();
    onSelect(choice.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Card
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => selectChoice(choice)}
              style={styles.choice}
            >
              <AppText maxFontSizeMultiplier={1.5} style={styles.label}>
                {choice.label}
              </AppText>
              {isSelected && <Icon name="check-circle" size={sizes.smallIcon} color="primary" />}
            </Card>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '49%',
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  label: { flex: 1, textAlign: 'left' },
});
