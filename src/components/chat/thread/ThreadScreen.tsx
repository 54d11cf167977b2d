import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CreditBalance } from '@/components/common/CreditBalance';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ModelChip } from '@/components/common/ModelChip';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import type { ChatSeed } from '@/hooks/chat/use-start-chat';
import { useNextModel, useThread } from '@/hooks/chat/use-thread';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/use-store';
import { draftActions, isPromptEmpty, selectDraft } from '@/state/chat/drafts';

import { Composer } from '../composer/Composer';
import { ConversationMenu } from '../ConversationMenu';
import { DeletedThread } from './DeletedThread';
import { ThreadList } from './ThreadList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { StarterIdeas } from '../list/StarterIdeas';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} conversationId={id} />;
}

function Thread({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, messages, conversation, isNew, isDeleted } = useThread(conversationId);
  const model = useNextModel(conversationId, messages);
  const sendingPrompt = useAppSelector((state) => selectDraft(state, conversationId).sendingPrompt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const header = (
    <StackHeader
      title={
        <ModelChip
          model={model}
          footnote={t('chat.appliesToNext')}
          onSelect={({ id: modelId }) => dispatch(draftActions.modelsChanged({ conversationId, changes: { modelId } }))}
        />
      }
    >
      <CreditBalance />
      <IconButton
        icon="dots-vertical"
        label={t('chat.conversation.options')}
        color="onSurface"
        isDisabled={!conversation}
        onPress={() => setIsMenuOpen(true)}
      />
    </StackHeader>
  );

  if (isDeleted) return <DeletedThread conversationId={conversationId} />;

  function renderContent() {
    if (messages.length > 0 || sendingPrompt) {
      return (
        <ThreadList
          messages={messages}
          sendingPrompt={sendingPrompt}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        />
      );
    }
    return isNew ? (
      <NewChatIdeas conversationId={conversationId} />
    ) : (
      <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
    );
  }

  return (
    <Screen header={header}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        {renderContent()}
        <Composer conversationId={conversationId} model={model} messages={messages} />
      </KeyboardAvoidingView>
      {isMenuOpen && conversation && (
        <ConversationMenu
          conversation={conversation}
          showsInstructions
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigateBack}
        />
      )}
    </Screen>
  );
}

function NewChatIdeas({ conversationId }: { conversationId: string }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();

  /** Adds the idea below anything that the user has typed. */
  function applySeed({ prompt, modelId }: ChatSeed) {
    const typedPrompt = selectDraft(store.getState(), conversationId).prompt;
    const text = isPromptEmpty(typedPrompt) ? prompt?.text : `${typedPrompt.text}\n${prompt?.text}`;
    dispatch(draftActions.promptChanged({ conversationId, changes: { text } }));
    if (modelId) dispatch(draftActions.modelsChanged({ conversationId, changes: { modelId } }));
  }

  return <StarterIdeas onSelect={applySeed} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
