import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { useAppDispatch } from '@/hooks/use-store';
import { createStyles, useAppTheme } from '@/hooks/use-theme';
import type { Photo } from '@/services/photo-picker';
import { draftActions, type DraftAttachment } from '@/state/chat/drafts';

import { DocumentChip } from '../DocumentChip';

const THUMBNAIL_SIZE = 64;

interface DraftAttachmentsProps {
  conversationId: string;
  attachments: DraftAttachment[];
  uploadingPhotos: Photo[];
}

export function DraftAttachments({ conversationId, attachments, uploadingPhotos }: DraftAttachmentsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  if (attachments.length + uploadingPhotos.length === 0) return null;

  function removeAttachment(removedId: string) {
    const changes = { attachments: attachments.filter(({ id }) => id !== removedId) };
    dispatch(draftActions.promptChanged({ conversationId, changes }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {attachments.map(({ id, url, fileName }) => (
        <Touchable
          key={id}
          aria-label={t('chat.composer.remove', { name: fileName ?? t('chat.message.photo') })}
          onPress={() => removeAttachment(id)}
        >
          {url ? (
            <StoredImage url={url} accessibilityLabel="" style={styles.thumbnail} />
          ) : (
            <DocumentChip fileName={fileName} />
          )}
          <View style={styles.removeBadge}>
            <Icon name="close" size={14} color="inverseOnSurface" />
          </View>
        </Touchable>
      ))}
      {uploadingPhotos.map(({ uri }) => (
        <View key={uri}>
          <StoredImage url={uri} accessibilityLabel="" style={styles.thumbnail} />
          <ActivityIndicator aria-label={t('chat.composer.uploading')} color={colors.onMedia} style={styles.spinner} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
  spinner: { position: 'absolute', inset: 0, borderRadius: radius.control, backgroundColor: colors.backdrop },
}));
