import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { useBackHandler } from '@/hooks/use-back-handler';
import { isModelLocked, useModels } from '@/hooks/use-models';
import { useAppDispatch } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import type { ModelInfo } from '@/services/api/generated';
import { draftActions, type Draft } from '@/state/chat/drafts';
import { modelsQuery, settingsQuery } from '@/state/queries';

interface ComposerNoticesProps {
  conversationId: string;
  model: ModelInfo | undefined;
  compareModel: ModelInfo | undefined;
  isEditing: boolean;
}

/** Says what is special about the next message, and offers to undo it. */
export function ComposerNotices({ conversationId, model, compareModel, isEditing }: ComposerNoticesProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAccount();
  const freeModel = useModels('chat').find(({ tier }) => tier === 'free');
  const changeModels = (changes: Pick<Draft, 'modelId' | 'compareModelId'>) =>
    dispatch(draftActions.modelsChanged({ conversationId, changes }));
  const cancelEdit = () => dispatch(draftActions.editCancelled({ conversationId }));
  useBackHandler(useIsFocused() && isEditing, cancelEdit);

  return (
    <>
      {!model && <ModelFailureNotice />}
      {model && freeModel && isModelLocked(model, user) && (
        <Notice icon="lock-outline" text={t('chat.composer.locked', { model: model.displayName })}>
          <Button
            label={t('chat.switchTo', { model: freeModel.displayName })}
            variant="text"
            isCompact
            onPress={() => changeModels({ modelId: freeModel.id })}
          />
        </Notice>
      )}
      {model && compareModel && (
        <Notice
          icon="compare-horizontal"
          text={t('chat.compare.notice', { first: model.displayName, second: compareModel.displayName })}
        >
          <Button
            label={t('common.cancel')}
            variant="text"
            isCompact
            onPress={() => changeModels({ compareModelId: undefined })}
          />
        </Notice>
      )}
      {isEditing && (
        <Notice icon="pencil-outline" text={t('chat.composer.editing')}>
          <Button label={t('common.cancel')} variant="text" isCompact onPress={cancelEdit} />
        </Notice>
      )}
    </>
  );
}

/** Nothing can be sent without the catalog and the default model. */
function ModelFailureNotice() {
  const { t } = useTranslation();
  const failedQueries = [useQuery(modelsQuery), useQuery(settingsQuery)].filter(({ isError }) => isError);
  if (failedQueries.length === 0) return null;
  return (
    <Notice icon="alert-circle-outline" text={t('chat.composer.modelsFailed')}>
      <Button
        label={t('common.retry')}
        variant="text"
        isCompact
        onPress={() => failedQueries.forEach((query) => void query.refetch())}
      />
    </Notice>
  );
}

function Notice({ icon, text, children }: { icon: IconName; text: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={sizes.smallIcon} color="primary" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
