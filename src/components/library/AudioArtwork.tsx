import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AUDIO_GRADIENTS } from '@/constants/media';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

interface AudioArtworkProps {
  /** A UUID, whose digits give each item its own bars. */
  id: string;
  kind: 'music' | 'sfx';
  barCount: number;
  /** From 0 to 1. The bars after it are dimmed. */
  progress?: number;
}

/** The cover of music or a sound effect. It fills its parent. */
export function AudioArtwork({ id, kind, barCount, progress = 1 }: AudioArtworkProps) {
  const styles = useStyles();
  const digits = id.replaceAll('-', '');
  return (
    <LinearGradient colors={AUDIO_GRADIENTS[kind]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.cover}>
      <View style={styles.bars}>
        {Array.from({ length: barCount }, (_, index) => {
          const position = (index + 0.5) / barCount;
          const level = 0.4 + (0.6 * parseInt(digits.charAt(index % digits.length), 16)) / 15;
          const size = {
            width: `${55 / barCount}%`,
            height: `${100 * level * Math.sin(Math.PI * position)}%`,
          } as const;
          return <View key={index} style={[styles.bar, size, position > progress && styles.unplayed]} />;
        })}
      </View>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bars: { width: '68%', height: '52%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { borderRadius: radius.pill, backgroundColor: colors.onMedia },
  unplayed: { opacity: 0.45 },
}));
