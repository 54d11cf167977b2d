import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { CharacterCounter } from '@/components/common/CharacterCounter';
import { IconButton } from '@/components/common/IconButton';
import { PlainInput } from '@/components/common/TextField';
import { MicrophoneButton } from '@/components/voice/VoiceButtons';
import { MAX_PROMPT_LENGTH } from '@/constants/limits';
import { radius, spacing } from '@/constants/tokens';
import { useComposer } from '@/hooks/chat/use-composer';
import { useDocumentAttachment } from '@/hooks/chat/use-document-attachment';
import { usePhotoAttachments } from '@/hooks/chat/use-photo-attachments';
import { createStyles } from '@/hooks/use-theme';
import type { Message, ModelInfo } from '@/services/api/generated';

import { AttachButton } from './AttachButton';
import { ComposerNotices } from './ComposerNotices';
import { CompareButton, WebSearchButton } from './ComposerTools';
import { DraftAttachments } from './DraftAttachments';

const COUNTER_THRESHOLD = MAX_PROMPT_LENGTH * 0.9;
const MAX_INPUT_HEIGHT = 144;

interface ComposerProps {
  conversationId: string;
  model: ModelInfo | undefined;
  messages: Message[];
}

export function Composer({ conversationId, model, messages }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(conversationId, model, messages);
  const { prompt, compareModel, characterCount, price } = composer;
  const photos = usePhotoAttachments(conversationId, prompt.attachments.length);
  const documents = useDocumentAttachment(conversationId);
  const canSend = composer.canSend && photos.uploadingPhotos.length === 0 && !documents.isImporting;
  const editedMessageId = prompt.editedMessage?.id;

  useEffect(() => {
    if (editedMessageId) inputRef.current?.focus();
  }, [editedMessageId]);

  return (
    <BottomBar style={styles.composer}>
      <ComposerNotices
        conversationId={conversationId}
        model={model}
        compareModel={compareModel}
        isEditing={!!editedMessageId}
      />
      <DraftAttachments
        conversationId={conversationId}
        attachments={prompt.attachments}
        uploadingPhotos={photos.uploadingPhotos}
      />
      <View style={styles.card}>
        <PlainInput
          ref={inputRef}
          label={t('chat.composer.placeholder')}
          value={prompt.text}
          onChangeText={composer.changeText}
          multiline
          style={styles.input}
        />
        {(price !== undefined || characterCount >= COUNTER_THRESHOLD) && (
          <View style={styles.hints}>
            <AppText variant="caption" color="onSurfaceVariant">
              {price !== undefined && t('chat.composer.estimate', { count: price })}
            </AppText>
            {characterCount >= COUNTER_THRESHOLD && <CharacterCounter count={characterCount} />}
          </View>
        )}
        <View style={styles.toolbar}>
          {model && (
            <>
              <AttachButton conversationId={conversationId} model={model} photos={photos} documents={documents} />
              <WebSearchButton conversationId={conversationId} model={model} />
              <CompareButton conversationId={conversationId} model={model} compareModel={compareModel} />
            </>
          )}
          <View style={styles.spacer} />
          <MicrophoneButton conversationId={conversationId} modelId={model?.id} />
          {composer.isStreaming ? (
            <IconButton
              icon="stop"
              label={t('chat.composer.stop')}
              color="inverseOnSurface"
              background="inverseSurface"
              isDisabled={!composer.canStop}
              onPress={composer.stopReplies}
            />
          ) : (
            <IconButton
              icon="arrow-up"
              label={t('chat.composer.send')}
              color={canSend ? 'onPrimary' : 'onSurface'}
              background={canSend ? 'primary' : 'outlineVariant'}
              isDisabled={!canSend}
              onPress={() => void composer.sendPrompt()}
            />
          )}
        </View>
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: {
    borderRadius: radius.composer,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  // Padding scrolls with the text, so only a margin keeps a long prompt off the border.
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    marginTop: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  hints: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingTop: 0 },
  spacer: { flex: 1 },
}));
