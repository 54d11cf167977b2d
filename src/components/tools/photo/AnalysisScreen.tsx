import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { useStartChat } from '@/hooks/chat/use-start-chat';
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
  const query = useQuery(createAnalysisQuery(id));
  const analysis = query.data;

  function writeAboutPhoto({ photo, modelId }: PhotoAnalysis) {
    startChat({
      prompt: { text: t('tools.analysis.writePrompt'), attachments: [{ ...photo, kind: 'image' }] },
      modelId,
    });
  }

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
