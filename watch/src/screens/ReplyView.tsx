import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useModel } from '@/hooks/use-models';
import { useIsOnline } from '@/hooks/use-online';
import type { FailureCode } from '@/services/api/failure';

import { ModelsScreen } from './ModelsScreen';
import { BackButton, RoundButton, type Action } from '../components/Buttons';
import { Notice } from '../components/Notice';
import { Stage } from '../components/Stage';
import { WatchText } from '../components/WatchText';
import { useSpokenReply } from '../hooks/use-speech';
import type { Prompt, ReplyFailure } from '../state/spoken-reply';

interface FailureNotice {
  name: 'locked' | 'credits' | 'offline' | 'refused' | 'other';
  icon: IconName;
}

const FAILURE_NOTICES: Partial<Record<FailureCode, FailureNotice>> = {
  plan_required: { name: 'locked', icon: 'lock-outline' },
  insufficient_credits: { name: 'credits', icon: 'star-four-points' },
  network: { name: 'offline', icon: 'cloud-off-outline' },
  timeout: { name: 'offline', icon: 'cloud-off-outline' },
  provider_refusal: { name: 'refused', icon: 'hand-back-left-outline' },
};
const DEFAULT_FAILURE_NOTICE: FailureNotice = { name: 'other', icon: 'alert-circle-outline' };

interface ReplyViewProps {
  prompt: Prompt;
  onRetry(prompt: Prompt): void;
  onListen(): void;
  onBack(): void;
}

export function ReplyView(props: ReplyViewProps) {
  const { prompt, onListen, onBack } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const model = useModel(prompt.modelId);
  const { text, isActive, spokenIndex, failure, stop } = useSpokenReply(prompt);
  if (failure) return <FailedReply {...props} failure={failure} />;

  function getHeading() {
    if (isActive && !isOnline) return t('watch.talk.reconnecting');
    if (text) return model?.displayName;
    return t(isActive ? 'watch.replyStatus.streaming' : 'watch.replyStatus.stopped');
  }

  return (
    <Stage
      header={
        <WatchText role="heading" variant="label" color="primary" numberOfLines={1} style={styles.model}>
          {getHeading()}
        </WatchText>
      }
      text={text || prompt.text}
      isPlaceholder={!text}
      visibleIndex={spokenIndex}
      buttons={
        <>
          {isActive ? (
            <RoundButton icon="stop" label={t('watch.talk.stop')} onPress={stop} />
          ) : (
            <BackButton onPress={onBack} />
          )}
          <RoundButton
            isPrimary
            icon="microphone"
            label={t('watch.talk.followUp')}
            onPress={() => {
              stop();
              onListen();
            }}
          />
        </>
      }
    />
  );
}

/** Keeps the prompt, so that the user never has to repeat it. */
function FailedReply({ prompt, failure, onRetry, onListen, onBack }: ReplyViewProps & { failure: ReplyFailure }) {
  const { t } = useTranslation();
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const { name, icon } = FAILURE_NOTICES[failure.code] ?? DEFAULT_FAILURE_NOTICE;

  function retryWithModel(modelId: string) {
    onRetry({ ...prompt, modelId, replyId: failure.isStored ? randomUUID() : prompt.replyId });
  }

  function getAction(): Action {
    if (name === 'locked')
      return { icon: 'swap-horizontal', label: t('common.models.choose'), onPress: () => setIsChoosingModel(true) };
    if (name === 'refused') return { icon: 'microphone', label: t('watch.talk.followUp'), onPress: onListen };
    return { icon: 'refresh', label: t('common.retry'), onPress: () => retryWithModel(prompt.modelId) };
  }

  if (isChoosingModel) {
    return (
      <ModelsScreen
        currentModelId={prompt.modelId}
        onSelect={retryWithModel}
        onClose={() => setIsChoosingModel(false)}
      />
    );
  }
  return (
    <Notice
      icon={icon}
      isError={name === 'other'}
      title={t(`watch.failures.${name}.title`)}
      message={t(`watch.failures.${name}.message`)}
      action={getAction()}
      onBack={onBack}
    />
  );
}

const styles = StyleSheet.create({
  model: { paddingHorizontal: '16%' },
});
