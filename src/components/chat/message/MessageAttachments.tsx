import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoViewer } from '@/components/common/PhotoViewer';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import type { Attachment } from '@/services/api/generated';

import { DocumentChip } from '../DocumentChip';

const SINGLE_PHOTO_WIDTH = 200;
const THUMBNAIL_SIZE = 108;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

export function MessageAttachments({
  attachments,
  onLongPress,
}: {
  attachments: Attachment[];
  onLongPress?: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedUrl, setViewedUrl] = useState<string>();
  if (attachments.length === 0) return null;

  function getPhotoSize({ width = 1, height = 1 }: Attachment) {
    if (attachments.length > 1) return { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
    const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return { width: SINGLE_PHOTO_WIDTH, height: SINGLE_PHOTO_WIDTH / aspectRatio };
  }

  return (
    <View style={styles.attachments}>
      {attachments.map((attachment) =>
        attachment.url ? (
          <Touchable
            key={attachment.id}
            aria-label={t('chat.message.viewPhoto')}
            onPress={() => setViewedUrl(attachment.url)}
            onLongPress={onLongPress}
            accessibilityActions={[{ name: 'longpress', label: t('chat.message.options') }]}
            onAccessibilityAction={onLongPress}
          >
            <StoredImage url={attachment.url} accessibilityLabel="" style={[styles.photo, getPhotoSize(attachment)]} />
          </Touchable>
        ) : (
          <DocumentChip key={attachment.id} fileName={attachment.fileName} />
        ),
      )}
      {viewedUrl !== undefined && (
        <PhotoViewer url={viewedUrl} label={t('chat.message.photo')} onClose={() => setViewedUrl(undefined)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  photo: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
}));
