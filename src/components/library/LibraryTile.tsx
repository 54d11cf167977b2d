import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import type { MediaKind } from '@/constants/media';
import { radius, spacing } from '@/constants/tokens';
import { OPERATION_ICONS } from '@/constants/tools';
import { openLibraryItem } from '@/hooks/library/navigation';
import { createStyles } from '@/hooks/use-theme';
import type { LibraryItem, LibraryItemType } from '@/services/api/generated';
import { formatListTime } from '@/utils/dates';
import { convertToPreview } from '@/utils/markdown/plain-text';
import { formatDuration } from '@/utils/media';

import { MediaThumbnail } from './MediaThumbnail';

/** Each type of item is drawn as a kind of media, or as text under an icon. */
const COVERS: Record<LibraryItemType, { kind: MediaKind } | { icon: IconName }> = {
  image: { kind: 'image' },
  image_edit: { kind: 'image' },
  analysis: { kind: 'image' },
  video: { kind: 'video' },
  music: { kind: 'music' },
  sfx: { kind: 'sfx' },
  rewrite: { icon: OPERATION_ICONS.rewrite },
  translate: { icon: OPERATION_ICONS.translate },
  grammar: { icon: OPERATION_ICONS.grammar },
  summarize: { icon: OPERATION_ICONS.summarize },
  find: { icon: OPERATION_ICONS.find },
};

export function LibraryTile({ item, now }: { item: LibraryItem; now: number }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const cover = COVERS[item.type];
  const detail = item.durationSeconds
    ? formatDuration(item.durationSeconds)
    : formatListTime(item.createdAt, now, i18n.language);
  // A result without a file name or a question has the start of its Markdown as its title.
  const title = item.excerpt?.startsWith(item.title) ? convertToPreview(item.title) : item.title;
  const caption = `${t(`library.types.${item.type}`)} · ${detail}`;

  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={() => openLibraryItem(item)} style={styles.tile}>
      {'kind' in cover ? (
        <MediaThumbnail
          id={item.id}
          kind={cover.kind}
          thumbnailUrl={item.thumbnailUrl}
          videoUrl={item.videoUrl}
          style={styles.cover}
        />
      ) : (
        <View style={[styles.cover, styles.textCover]}>
          <Icon name={cover.icon} color="primary" />
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={5} maxFontSizeMultiplier={1.1}>
            {convertToPreview(item.excerpt ?? '')}
          </AppText>
        </View>
      )}
      <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {caption}
      </AppText>
    </Touchable>
  );
}

export const TILE_PADDING = spacing.md / 2;

const useStyles = createStyles(({ colors }) => ({
  tile: { padding: TILE_PADDING, paddingBottom: spacing.sm },
  cover: { width: '100%', aspectRatio: 1, marginBottom: spacing.xs + spacing.xxs, borderRadius: radius.card },
  textCover: { gap: spacing.xs, padding: spacing.md, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
