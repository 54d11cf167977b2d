import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { useUpdateConversationMutation } from '@/hooks/chat/use-conversation-actions';
import { useDescribeFailure } from '@/hooks/use-failure';
import type { Conversation } from '@/services/api/generated';
import { countCharacters } from '@/utils/text';

export function RenameDialog({ conversation, onClose }: { conversation: Conversation; onClose: () => void }) {
  const { t } = useTranslation();
  const describeFailure = useDescribeFailure();
  const { mutate, error, isPending } = useUpdateConversationMutation(conversation.id);
  const [title, setTitle] = useState(conversation.title);
  const isTooLong = countCharacters(title) > MAX_TITLE_LENGTH;
  const canSave = title.trim() !== '' && !isTooLong;
  const saveTitle = () => canSave && mutate({ title }, { onSuccess: onClose });

  return (
    <Dialog title={t('chat.conversation.renameTitle')} onClose={onClose}>
      <TextField
        label={t('chat.conversation.titleField')}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
        error={
          isTooLong ? t('common.tooLong', { limit: MAX_TITLE_LENGTH }) : error ? describeFailure(error) : undefined
        }
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common.save')} isLoading={isPending} isDisabled={!canSave} onPress={saveTitle} />
      <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}
