import { useQueries } from '@tanstack/react-query';
import { useRef } from 'react';

import { modelsQuery, settingsQuery } from '@/state/queries';
import { voicesQuery } from '@/state/voice/speech-options';

import { HomeScreen } from './HomeScreen';
import { ModelsScreen } from './ModelsScreen';
import { TalkScreen } from './TalkScreen';
import { ThreadScreen } from './ThreadScreen';
import { QueryFallback } from '../components/Notice';
import { useChatModel } from '../hooks/use-chat-model';
import { useNavigation } from '../hooks/use-navigation';
import { useRuntime } from '../hooks/use-runtime';

/** Shows the current route, once the data that every screen reads is loaded or cached. */
export function PairedScreens() {
  const { sessionStore } = useRuntime();
  const { route, openRoute, goBack } = useNavigation();
  const model = useChatModel();
  const homeOffsetRef = useRef(0);
  const queries = useQueries({ queries: [settingsQuery, modelsQuery, voicesQuery] });

  const queryWithoutData = queries.find(({ data }) => !data);
  if (queryWithoutData) return <QueryFallback query={queryWithoutData} />;

  switch (route.name) {
    case 'home':
      return <HomeScreen openRoute={openRoute} savedOffsetRef={homeOffsetRef} />;
    case 'models':
      return (
        <ModelsScreen
          currentModelId={model?.id}
          onSelect={(modelId) => sessionStore.updateSession({ modelId })}
          onClose={goBack}
        />
      );
    case 'thread':
      return <ThreadScreen conversationId={route.conversationId} openRoute={openRoute} goBack={goBack} />;
    case 'talk':
      return (
        <TalkScreen
          key={route.conversationId}
          conversationId={route.conversationId}
          modelId={route.modelId}
          goBack={goBack}
        />
      );
  }
}
