import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useDiscardDeletedConversation } from '@/hooks/chat/use-deleted-conversation';

export function DeletedThread({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  useDiscardDeletedConversation(conversationId);
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="message-off-outline"
        title={t('chat.goneTitle')}
        message={t('chat.goneMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}
