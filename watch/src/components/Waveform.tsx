import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';

import { colors } from '../theme';

const HEIGHT = 40;
/** Each bar's height at full volume, as a fraction of HEIGHT. */
const BAR_FRACTIONS = [0.2, 0.35, 0.55, 0.9, 0.5, 1, 0.8, 0.55, 0.7, 0.35, 0.2];
const SILENT_SCALE = 0.35;
const TRANSITION_MS = 100;

/** `volume` is in [0, 1]. */
export function Waveform({ volume }: { volume: number }) {
  const [scaleY] = useState(() => new Animated.Value(SILENT_SCALE));
  useEffect(() => {
    const toValue = SILENT_SCALE + volume * (1 - SILENT_SCALE);
    Animated.timing(scaleY, { toValue, duration: TRANSITION_MS, useNativeDriver: true }).start();
  }, [scaleY, volume]);

  return (
    <Animated.View aria-hidden style={[styles.waveform, { transform: [{ scaleY }] }]}>
      {BAR_FRACTIONS.map((fraction, index) => (
        <View key={index} style={[styles.bar, { height: fraction * HEIGHT }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs, height: HEIGHT },
  bar: { width: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.primary },
});
