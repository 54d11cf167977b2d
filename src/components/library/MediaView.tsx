import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { IMAGE_ASPECT_RATIOS, VIDEO_ASPECT_RATIO } from '@/constants/media';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useCachedFile } from '@/hooks/library/use-cached-file';
import { useIsOnline } from '@/hooks/use-online';
import { useServices } from '@/hooks/use-services';
import { createStyles } from '@/hooks/use-theme';
import { useHoldMicrophone } from '@/hooks/voice/use-microphone';
import type { MediaJob } from '@/services/api/generated';
import { getMediaKind } from '@/utils/media';

import { AudioPlayerCard } from './AudioPlayerCard';

/** The part of the screen's height that an image may take. */
const MAX_IMAGE_HEIGHT_RATIO = 0.55;

interface MediaViewProps {
  job: MediaJob;
  /** The job is being fetched, which may replace an expired URL. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shows or plays a job's file from the device's cache. */
export function MediaView({ job, isRefreshing, onRefresh }: MediaViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playback } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const file = useCachedFile(job.outputUrl);
  const kind = getMediaKind(job.type);
  useHoldMicrophone(kind === 'video' && isFocused);

  function retryDownload() {
    onRefresh();
    void file.refetch();
  }

  if (file.isError && !file.isFetching && !isRefreshing) {
    return (
      <View style={styles.notice}>
        <Icon name={isOnline ? 'alert-circle-outline' : 'wifi-off'} />
        <AppText color="onSurfaceVariant" align="center">
          {t(isOnline ? 'common.loadFailed' : 'common.notSavedMessage')}
        </AppText>
        {isOnline && <Button isCompact variant="tonal" label={t('common.retry')} onPress={retryDownload} />}
      </View>
    );
  }
  if (kind === 'image') return <ZoomableImage job={job} uri={file.data} />;
  if (!file.data) {
    return (
      <View style={[styles.frame, styles.centered]}>
        <ActivityIndicator aria-label={t('common.loading')} />
      </View>
    );
  }
  if (kind === 'video') {
    return (
      <View style={[styles.frame, styles.video]}>
        {isFocused && <playback.VideoPlayer uri={file.data} label={job.prompt} style={styles.fill} />}
      </View>
    );
  }
  return <AudioPlayerCard id={job.id} kind={kind} uri={file.data} durationSeconds={job.params.durationSeconds ?? 0} />;
}

/** The thumbnail shows until the file at uri has loaded over it. */
function ZoomableImage({ job, uri }: { job: MediaJob; uri?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = IMAGE_ASPECT_RATIOS[job.params.size ?? 'square'];
  const maxWidth = useWindowDimensions().height * MAX_IMAGE_HEIGHT_RATIO * aspectRatio;
  const { data: thumbnailUri } = useCachedFile(job.thumbnailUrl);
  const previewUrl = uri ?? thumbnailUri;

  return (
    <>
      <Touchable
        aria-label={t('library.media.zoom')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio, maxWidth }]}
      >
        {thumbnailUri && <StoredImage url={thumbnailUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
        {uri && <StoredImage url={uri} accessibilityLabel={job.prompt} style={StyleSheet.absoluteFill} />}
        <View style={styles.zoomBadge}>
          <Icon name="arrow-expand" color="onMedia" size={sizes.smallIcon} />
        </View>
      </Touchable>
      {isViewerOpen && previewUrl && (
        <PhotoViewer url={previewUrl} label={job.prompt} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: VIDEO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  notice: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  video: { backgroundColor: colors.mediaBackground },
  fill: { width: '100%', height: '100%' },
  zoomBadge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}));
