import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '@/hooks/use-theme';
import { useMicrophoneLevel } from '@/hooks/voice/use-microphone';
import type { HandsFreePhase } from '@/utils/speech/hands-free-machine';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_COUNT = 23;
const BAR_SPACING = 14;
const BAR_WIDTH = 7;
const WIDTH = BAR_COUNT * BAR_SPACING;
const HEIGHT = 190;
/** Every frequency in getBarHeight is an integer, so that the loop has no seam. */
const LOOP_MS = 6000;
const TRANSITION_MS = 350;

/** Returns the height in [0, 1] of the bar at barIndex. `angle` runs from 0 to 2π in one loop. */
function getBarHeight(phase: HandsFreePhase, barIndex: number, angle: number, level: number): number {
  'worklet';
  const position = barIndex / (BAR_COUNT - 1);
  const envelope = Math.sin(Math.PI * position) ** 1.6;
  switch (phase) {
    case 'idle':
      return envelope * (0.07 + 0.04 * Math.sin(2 * angle));
    case 'listening': {
      const jitter = 0.68 + 0.32 * Math.sin(barIndex * 2.4 + angle * (7 + (barIndex % 5)));
      return envelope * jitter * (0.22 + 0.78 * level);
    }
    case 'thinking':
      return envelope * 0.34 * (0.5 + 0.5 * Math.sin(position * 11 - 6 * angle)) ** 2;
    case 'speaking': {
      // The synthesizer reports no level, so the bars ripple outwards at the rhythm of syllables.
      const ripple = 0.7 + 0.3 * Math.sin(Math.abs(position - 0.5) * 22 - 9 * angle);
      return envelope * ripple * (0.7 + 0.15 * Math.sin(19 * angle) + 0.1 * Math.sin(7 * angle));
    }
  }
}

function usePhaseWeight(isActive: boolean) {
  return useDerivedValue(() => withTiming(isActive ? 1 : 0, { duration: TRANSITION_MS }));
}

/** Bars that follow the microphone while listening, and have their own motion in each other phase. */
export function Waveform({ phase, isMuted }: { phase: HandsFreePhase; isMuted: boolean }) {
  const { colors } = useAppTheme();
  const level = useMicrophoneLevel();
  const angle = useSharedValue(0);
  const idleWeight = usePhaseWeight(phase === 'idle' && !isMuted);
  const listeningWeight = usePhaseWeight(phase === 'listening');
  const thinkingWeight = usePhaseWeight(phase === 'thinking');
  const speakingWeight = usePhaseWeight(phase === 'speaking');
  const isDimmed = isMuted && phase === 'idle';

  useEffect(() => {
    angle.set(withRepeat(withTiming(2 * Math.PI, { duration: LOOP_MS, easing: Easing.linear }), -1));
  }, [angle]);

  const animatedProps = useAnimatedProps(() => {
    let path = '';
    for (let barIndex = 0; barIndex < BAR_COUNT; barIndex++) {
      const height =
        idleWeight.get() * getBarHeight('idle', barIndex, angle.get(), 0) +
        listeningWeight.get() * getBarHeight('listening', barIndex, angle.get(), level.get()) +
        thinkingWeight.get() * getBarHeight('thinking', barIndex, angle.get(), 0) +
        speakingWeight.get() * getBarHeight('speaking', barIndex, angle.get(), 0);
      // A zero-length line would have no caps on Android.
      const length = Math.max(height * (HEIGHT - BAR_WIDTH), 0.1);
      path += `M${(barIndex + 0.5) * BAR_SPACING} ${((HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    }
    return { d: path };
  });

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient id="bars" gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={HEIGHT}>
          <Stop offset={0} stopColor={colors.onPrimaryContainer} />
          <Stop offset={0.6} stopColor={colors.primary} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={isDimmed ? colors.outline : 'url(#bars)'}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
