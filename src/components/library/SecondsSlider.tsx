import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';
import { formatDuration } from '@/utils/media';

interface SecondsSliderProps {
  label: string;
  min: number;
  max: number;
  step?: number;
  value: number;
  onChange: (seconds: number) => void;
  onDragStart?: (seconds: number) => void;
  onRelease?: (seconds: number) => void;
}

export function SecondsSlider({ label, min, max, step, value, onChange, onDragStart, onRelease }: SecondsSliderProps) {
  const { colors } = useAppTheme();
  return (
    <Slider
      tapToSeek
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={formatDuration(value)}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      onSlidingStart={onDragStart}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.primaryContainer}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
