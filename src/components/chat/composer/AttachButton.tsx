import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { MAX_ATTACHMENT_COUNT } from '@/constants/limits';
import { sizes } from '@/constants/tokens';
import type { useDocumentAttachment } from '@/hooks/chat/use-document-attachment';
import { useRequireVision } from '@/hooks/chat/use-model-guards';
import type { usePhotoAttachments } from '@/hooks/chat/use-photo-attachments';
import { useFeedback } from '@/hooks/use-feedback';
import { useIsOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import type { ModelInfo } from '@/services/api/generated';
import type { PhotoSource } from '@/services/photo-picker';
import { draftActions } from '@/state/chat/drafts';

interface AttachButtonProps {
  conversationId: string;
  model: ModelInfo;
  photos: ReturnType<typeof usePhotoAttachments>;
  documents: ReturnType<typeof useDocumentAttachment>;
}

/** Attaches a photo or a document. On a model without vision the photo rows are dimmed, and offer to switch. */
export function AttachButton({ conversationId, model, photos, documents }: AttachButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireVision = useRequireVision();
  const isOnline = useIsOnline();
  const { showSnackbar } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withoutVision = !model.supportsVision && {
    tint: 'slate' as const,
    description: t('tools.attach.needsVision'),
  };

  function openSheet() {
    if (photos.remainingCount > 0) setIsSheetOpen(true);
    else showSnackbar({ message: t('chat.composer.attachmentLimit', { limit: MAX_ATTACHMENT_COUNT }) });
  }

  async function attachPhotos(source: PhotoSource) {
    const visionModel = await requireVision(model);
    if (!visionModel) return;
    dispatch(draftActions.modelsChanged({ conversationId, changes: { modelId: visionModel.id } }));
    await photos.attachPhotos(source);
  }

  if (documents.isImporting) {
    return (
      <ActivityIndicator aria-label={t('chat.composer.uploading')} size={sizes.smallIcon} style={styles.spinner} />
    );
  }
  return (
    <>
      <IconButton
        icon="paperclip"
        label={t('tools.attach.action')}
        color="onSurface"
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('tools.attach.action')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              title: t('common.photo.take'),
              icon: 'camera-outline',
              tint: 'blue',
              ...withoutVision,
              onPress: () => void attachPhotos('camera'),
            },
            {
              title: t('common.photo.choose'),
              icon: 'image-outline',
              tint: 'green',
              ...withoutVision,
              onPress: () => void attachPhotos('library'),
            },
            {
              title: t('tools.attach.document'),
              description: t('tools.input.formats'),
              icon: 'file-document-outline',
              tint: 'orange',
              onPress: () => void documents.pickDocument(),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget, height: sizes.touchTarget } });
