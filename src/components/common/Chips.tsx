import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Continues on further lines instead of scrolling. */
  isWrapping?: boolean;
}

/** A row of pills that scrolls sideways. The selected one is inverted. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const { label, options, value, onChange, isWrapping } = props;
  const styles = useStyles();

  function selectOption(option: ChipOption<Value>) {
    playHaptic('select');
    onChange(option.value);
  }

  return (
    <ScrollView
      horizontal={!isWrapping}
      scrollEnabled={!isWrapping}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={[styles.group, isWrapping && styles.wrapping]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'inverseOnSurface' : 'onSurface';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                {option.icon && <Icon name={option.icon} size={16} color={color} />}
                <AppText variant="label" color={color}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** A small, static label, such as "Ad" or "Plus". */
export function Tag({ label, icon, isAccented }: { label: string; icon?: IconName; isAccented?: boolean }) {
  const styles = useStyles();
  const color = isAccented ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <View style={[styles.tag, isAccented && styles.accentedTag]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceVariant,
  },
  accentedTag: {
    backgroundColor: colors.primaryContainer,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
