import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import {
  useDeleteConversation,
  useExportConversation,
  useUpdateConversationMutation,
} from '@/hooks/chat/use-conversation-actions';
import { useShowFailure } from '@/hooks/use-failure';
import { useIsOnline } from '@/hooks/use-online';
import type { Conversation } from '@/services/api/generated';

import { RenameDialog } from './RenameDialog';

interface ConversationMenuProps {
  conversation: Conversation;
  onClose: () => void;
  onDeleted?: () => void;
  /** Only a thread has loaded the conversation's system prompt. */
  showsInstructions?: boolean;
}

/** The actions on a conversation, in the list and in its thread. */
export function ConversationMenu({ conversation, onClose, onDeleted, showsInstructions }: ConversationMenuProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'instructions'>('menu');
  const updateConversation = useUpdateConversationMutation(conversation.id);
  const exportConversation = useExportConversation();
  const deleteConversation = useDeleteConversation();
  const showFailure = useShowFailure();
  const rowProps = { trailing: null, isDisabled: !useIsOnline() };
  const { isPinned, systemPromptSnapshot } = conversation;

  function closeAndRun(action: () => unknown) {
    return () => {
      onClose();
      action();
    };
  }

  if (step === 'rename') return <RenameDialog conversation={conversation} onClose={onClose} />;
  if (step === 'instructions') {
    return (
      <Dialog
        icon="script-text-outline"
        title={t('chat.conversation.instructions')}
        message={t('chat.conversation.instructionsNote')}
        onClose={onClose}
      >
        <AppText selectable align={systemPromptSnapshot ? undefined : 'center'}>
          {systemPromptSnapshot || t('chat.conversation.noInstructions')}
        </AppText>
        <Button label={t('common.close')} variant="outlined" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Sheet title={conversation.title || t('chat.untitled')} onClose={onClose} isFullWidth>
      <ListRow
        {...rowProps}
        title={t(isPinned ? 'chat.conversation.unpin' : 'chat.conversation.pin')}
        icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
        tint="amber"
        onPress={closeAndRun(() => updateConversation.mutateAsync({ isPinned: !isPinned }).catch(showFailure))}
      />
      <ListRow
        {...rowProps}
        title={t('chat.conversation.rename')}
        icon="pencil-outline"
        tint="blue"
        onPress={() => setStep('rename')}
      />
      <ListRow
        {...rowProps}
        title={t('chat.conversation.export')}
        icon="export-variant"
        tint="green"
        onPress={closeAndRun(() => exportConversation(conversation))}
      />
      {showsInstructions && (
        <ListRow
          trailing={null}
          title={t('chat.conversation.instructions')}
          icon="script-text-outline"
          tint="indigo"
          onPress={() => setStep('instructions')}
        />
      )}
      <ListRow
        {...rowProps}
        title={t('common.delete')}
        icon="trash-can-outline"
        isDestructive
        onPress={closeAndRun(async () => (await deleteConversation(conversation)) && onDeleted?.())}
      />
    </Sheet>
  );
}
