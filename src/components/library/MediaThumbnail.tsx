import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { StoredImage } from '@/components/common/StoredImage';
import { MEDIA_ICONS, type MediaKind } from '@/constants/media';
import { radius, spacing } from '@/constants/tokens';
import { useCachedFile } from '@/hooks/library/use-cached-file';
import { createStyles } from '@/hooks/use-theme';

import { AudioArtwork } from './AudioArtwork';

interface MediaThumbnailProps {
  id: string;
  kind: MediaKind;
  thumbnailUrl?: string;
  videoUrl?: string;
  isSmall?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A decorative picture of an item. The kind's icon shows until the picture has loaded. */
export function MediaThumbnail({ id, kind, thumbnailUrl, videoUrl, isSmall, style }: MediaThumbnailProps) {
  const styles = useStyles();
  const { data: pictureUri } = useCachedFile(videoUrl ?? thumbnailUrl, videoUrl ? 'poster' : 'original');

  if (kind === 'music' || kind === 'sfx') {
    return (
      <View aria-hidden style={[styles.frame, style]}>
        <AudioArtwork id={id} kind={kind} barCount={isSmall ? 7 : 15} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, styles.centered, style]}>
      {kind === 'image' && <Icon name={MEDIA_ICONS.image.icon} color="outline" />}
      {pictureUri && <StoredImage url={pictureUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      {kind === 'video' && (
        <View style={[styles.playBadge, isSmall && styles.smallPlayBadge]}>
          <Icon name="play" color="onMedia" size={isSmall ? 16 : 26} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  centered: { alignItems: 'center', justifyContent: 'center' },
  playBadge: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.backdrop },
  smallPlayBadge: { padding: spacing.xs },
}));
