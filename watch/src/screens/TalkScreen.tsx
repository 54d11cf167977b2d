import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListeningView } from './ListeningView';
import { ReplyView } from './ReplyView';
import { Notice, Spinner } from '../components/Notice';
import { useChatModel } from '../hooks/use-chat-model';
import { useRuntime, useSession } from '../hooks/use-runtime';
import type { Prompt } from '../state/spoken-reply';

interface TalkScreenProps {
  conversationId: string;
  /** The model of an existing conversation. */
  modelId?: string;
  goBack(): void;
}

/** Alternates between listening and replying within one conversation. */
export function TalkScreen({ conversationId, modelId, goBack }: TalkScreenProps) {
  const { t } = useTranslation();
  const { sessionStore } = useRuntime();
  const hasSeenVoiceNotice = useSession()?.hasSeenVoiceNotice;
  const [chosenModelId, setChosenModelId] = useState(modelId);
  const model = useChatModel(chosenModelId);
  const [prompt, setPrompt] = useState<Prompt>();
  const [retryCount, setRetryCount] = useState(0);

  function retryPrompt(nextPrompt: Prompt) {
    setPrompt(nextPrompt);
    setRetryCount(retryCount + 1);
    if (nextPrompt.modelId === model?.id) return;
    setChosenModelId(nextPrompt.modelId);
    // Otherwise every new chat would start with the locked model again.
    if (!modelId) sessionStore.updateSession({ modelId: nextPrompt.modelId });
  }

  if (prompt) {
    return (
      <ReplyView
        key={retryCount}
        prompt={prompt}
        onRetry={retryPrompt}
        onListen={() => setPrompt(undefined)}
        onBack={goBack}
      />
    );
  }
  if (!hasSeenVoiceNotice) {
    return (
      <Notice
        icon="shield-lock-outline"
        title={t('watch.voiceNotice.title')}
        message={t('watch.voiceNotice.message')}
        action={{
          icon: 'check',
          label: t('common.continue'),
          onPress: () => sessionStore.updateSession({ hasSeenVoiceNotice: true }),
        }}
        onBack={goBack}
      />
    );
  }
  if (!model) return <Spinner />;
  return (
    <ListeningView
      onRecognized={(text) => setPrompt({ conversationId, messageId: randomUUID(), modelId: model.id, text })}
      onBack={goBack}
    />
  );
}
