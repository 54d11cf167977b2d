import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { DeletedItemScreen } from '@/components/library/DeletedItemScreen';
import { useStartChat } from '@/hooks/chat/use-start-chat';
import { getFailureCode } from '@/services/api/failure';
import { deletePhotoAnalysis, type PhotoAnalysis } from '@/services/api/generated';
import { createAnalysisQuery } from '@/state/tools/queries';

import { ResultByline } from '../ResultByline';
import { ResultHeader } from '../ResultHeader';
import { LabelList } from './LabelList';
import { PhotoCard } from './PhotoCard';

export function AnalysisScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const startChat = useStartChat();
  const isFocused = useIsFocused();
  const query = useQuery(createAnalysisQuery(id));
  const analysis = query.data;

  function writeAboutPhoto({ photo, modelId }: PhotoAnalysis) {
    // The second tap of a double tap arrives during the transition, and would open a second chat.
    if (!isFocused) return;
    startChat({
      prompt: { text: t('tools.analysis.writePrompt'), attachments: [{ ...photo, kind: 'image' }] },
      modelId,
    });
  }

  if (getFailureCode(query.error) === 'not_found') return <DeletedItemScreen />;
  if (!analysis) {
    return (
      <Screen header={<StackHeader title={t('tools.analysis.resultTitle')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ResultHeader
          title={t('tools.analysis.resultTitle')}
          creditsCharged={analysis.creditsCharged}
          id={id}
          queryKey={createAnalysisQuery(id).queryKey}
          deleteResult={() => deletePhotoAnalysis({ path: { id } })}
        />
      }
      footer={<Button icon="feather" label={t('tools.analysis.write')} onPress={() => writeAboutPhoto(analysis)} />}
    >
      <ScrollContent>
        <PhotoCard url={analysis.photo.url} description={analysis.summary} />
        <ResultByline
          modelId={analysis.modelId}
          createdAt={analysis.createdAt}
          reading={{ markdown: analysis.summary }}
        />
        <AppText selectable>{analysis.summary}</AppText>
        <LabelList labels={analysis.labels} />
      </ScrollContent>
    </Screen>
  );
}
