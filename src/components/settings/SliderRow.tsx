import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import type { IconName } from '@/constants/icons';
import { sizes, spacing, type Tint } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

/** A screen reader moves a slider without ever releasing it, so a pause also commits the value. */
const COMMIT_DELAY_MS = 800;

interface SliderRowProps {
  icon: IconName;
  tint: Tint;
  title: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  describeValue?: (value: number) => string;
  /** Called when the thumb is released or rests, not for each step of a drag. */
  onChange: (value: number) => void;
}

export function SliderRow(props: SliderRowProps) {
  const { icon, tint, title, value, minimum, maximum, step, formatValue, describeValue, onChange } = props;
  const { colors } = useAppTheme();
  const [draftValue, setDraftValue] = useState<number>();
  const shownValue = draftValue ?? value;

  function commitValue(nextValue: number) {
    setDraftValue(undefined);
    if (nextValue !== value) onChange(nextValue);
  }

  const commitAfterPause = useEffectEvent(commitValue);
  useEffect(() => {
    if (draftValue === undefined) return;
    const timer = setTimeout(() => commitAfterPause(draftValue), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftValue]);

  return (
    <View>
      <ListRow
        icon={icon}
        tint={tint}
        title={title}
        description={describeValue?.(shownValue)}
        value={formatValue(shownValue)}
      />
      <Slider
        aria-label={title}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={shownValue}
        aria-valuetext={formatValue(shownValue)}
        tapToSeek
        value={shownValue}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        onValueChange={(rawValue) => setDraftValue(roundValue(rawValue))}
        onSlidingComplete={(rawValue) => commitValue(roundValue(rawValue))}
        style={styles.slider}
      />
    </View>
  );
}

/** Native sliders report single-precision values, such as 0.699999988. */
function roundValue(rawValue: number): number {
  return Number(rawValue.toFixed(2));
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, marginHorizontal: spacing.lg, marginTop: -spacing.md },
});
