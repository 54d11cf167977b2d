import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { VIDEO_ASPECT_RATIO } from '@/constants/media';
import { spacing } from '@/constants/tokens';
import { useAudioPlayer } from '@/hooks/library/use-audio-player';
import { formatDuration } from '@/utils/media';

import { AudioArtwork } from './AudioArtwork';
import { SecondsSlider } from './SecondsSlider';

interface AudioPlayerCardProps {
  id: string;
  kind: 'music' | 'sfx';
  uri: string;
  durationSeconds: number;
}

export function AudioPlayerCard({ id, kind, uri, durationSeconds }: AudioPlayerCardProps) {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri);
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const positionSeconds = draggedSeconds ?? player.positionSeconds;

  function finishSeek(seconds: number) {
    player.seekTo(seconds);
    setDraggedSeconds(undefined);
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.artwork}>
        <AudioArtwork
          id={id}
          kind={kind}
          barCount={29}
          progress={positionSeconds > 0 ? positionSeconds / durationSeconds : 1}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={player.isPlaying ? 'pause' : 'play'}
          label={t(player.isPlaying ? 'library.media.pause' : 'library.media.play')}
          color="onPrimary"
          background="primary"
          size={26}
          onPress={player.togglePlayback}
        />
        <View style={styles.slider}>
          <SecondsSlider
            label={t('library.media.position')}
            min={0}
            max={durationSeconds}
            value={positionSeconds}
            onDragStart={setDraggedSeconds}
            onChange={(seconds) => setDraggedSeconds((current) => (current === undefined ? undefined : seconds))}
            onRelease={finishSeek}
          />
        </View>
        <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3} style={styles.time}>
          {`${formatDuration(positionSeconds)} / ${formatDuration(durationSeconds)}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  artwork: { aspectRatio: VIDEO_ASPECT_RATIO },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  slider: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
