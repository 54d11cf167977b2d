import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAudioPlayer } from '@/hooks/library/use-audio-player';
import { useCachedFile } from '@/hooks/library/use-cached-file';
import { createStyles } from '@/hooks/use-theme';
import type { DraftInput } from '@/state/create/slice';
import { formatDuration } from '@/utils/media';

export function SourcePhoto({ photo, onRemove }: { photo: DraftInput; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // A draft outlives its signed URL.
  const { data: uri = photo.url } = useCachedFile(photo.url);
  return (
    <View style={[styles.panel, styles.row]}>
      <Touchable aria-label={t('create.photo.view')} onPress={() => setIsViewerOpen(true)}>
        <StoredImage url={uri} accessibilityLabel="" style={styles.photo} />
      </Touchable>
      <InputLabel title={t('create.photo.title')} description={t('create.photo.description')} />
      <IconButton icon="close" label={t('create.photo.remove')} onPress={onRemove} />
      {isViewerOpen && <PhotoViewer url={uri} label={t('create.photo.title')} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

interface SamplePreviewProps {
  sample: DraftInput;
  /** How much of the sample the model uses. */
  maxSeconds?: number;
  onRemove: () => void;
}

export function SamplePreview({ sample, maxSeconds = Infinity, onRemove }: SamplePreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri } = useCachedFile(sample.url);
  const player = useAudioPlayer(uri);
  const { durationSeconds } = sample;
  const times = [player.positionSeconds, durationSeconds].filter((seconds) => seconds !== undefined);
  // The sample of a reused prompt has no known duration.
  const isShortened = (durationSeconds ?? Infinity) > maxSeconds;

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          icon={player.isPlaying ? 'pause' : 'play'}
          label={t(player.isPlaying ? 'create.sample.pause' : 'create.sample.play')}
          color="onPrimary"
          background="primary"
          isDisabled={!uri}
          onPress={player.togglePlayback}
        />
        <InputLabel
          title={sample.name ?? t('create.sample.title')}
          description={times.map(formatDuration).join(' / ')}
        />
        <IconButton icon="close" label={t('create.sample.remove')} onPress={onRemove} />
      </View>
      {isShortened && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
          {t('create.sample.startIsUsed', { seconds: maxSeconds })}
        </AppText>
      )}
    </View>
  );
}

function InputLabel({ title, description }: { title: string; description: string }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {description}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  panel: { borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tag },
  label: { flex: 1 },
}));
