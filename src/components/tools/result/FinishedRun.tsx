import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { radius, spacing } from '@/constants/tokens';
import { LANGUAGE_CODES } from '@/constants/voice';
import { useResultActions, useReview, type Review } from '@/hooks/tools/use-result';
import { useIsOnline } from '@/hooks/use-online';
import { createStyles } from '@/hooks/use-theme';
import { deleteToolRun, type ToolRun } from '@/services/api/generated';
import { createToolRunQuery } from '@/state/tools/queries';

import { Notice } from '../Notice';
import { ResultByline } from '../ResultByline';
import { ResultHeader } from '../ResultHeader';
import { FindResult } from './FindResult';
import { GrammarResult } from './GrammarResult';
import { TextResult } from './TextResult';

/** A run that is done, or that was cancelled and keeps its completed parts. */
export function FinishedRun({ run }: { run: ToolRun }) {
  const { t } = useTranslation();
  const review = useReview(run);
  const actions = useResultActions(run, review);
  const { completedCount, totalCount } = run.progress;
  const isCancelled = run.status === 'cancelled';
  const header = (
    <ResultHeader
      title={t(`tools.operations.${run.operation}`)}
      creditsCharged={run.creditsCharged}
      id={run.id}
      queryKey={createToolRunQuery(run.id).queryKey}
      deleteResult={() => deleteToolRun({ path: { id: run.id } })}
    />
  );

  if (isCancelled && completedCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="stop-circle-outline"
          title={t('tools.run.statuses.cancelled')}
          message={t('tools.run.cancelledEmpty')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ResultActions actions={actions} />}>
      <ScrollContent>
        {isCancelled && (
          <Notice
            icon="stop-circle-outline"
            message={t('tools.run.cancelledPartly', { completed: completedCount, total: totalCount })}
          />
        )}
        <ResultByline
          modelId={run.modelId}
          createdAt={run.createdAt}
          reading={{ markdown: actions.resultText, language: LANGUAGE_CODES[run.targetLanguage ?? ''] }}
        />
        <ResultContent run={run} review={review} />
      </ScrollContent>
    </Screen>
  );
}

function ResultContent({ run, review }: { run: ToolRun; review: Review }) {
  if (run.operation === 'find') return <FindResult run={run} />;
  if (run.operation === 'grammar') return <GrammarResult review={review} />;
  return <TextResult run={run} />;
}

function ResultActions({ actions }: { actions: ReturnType<typeof useResultActions> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.actions}>
      <View style={styles.outline}>
        <IconButton icon="content-copy" label={t('common.copy')} color="onSurface" onPress={actions.copyResult} />
      </View>
      <View style={styles.outline}>
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          color="onSurface"
          onPress={actions.shareResult}
        />
      </View>
      <Button
        label={t('tools.result.continueInChat')}
        isLoading={actions.isContinuing}
        isDisabled={!isOnline}
        onPress={actions.continueInChat}
        style={styles.mainAction}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  outline: { padding: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outlineVariant },
  mainAction: { flex: 1, paddingHorizontal: spacing.md },
}));
