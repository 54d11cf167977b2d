import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { useModel } from '@/hooks/use-models';
import type { FailureCode } from '@/services/api/failure';

import { ModelsScreen } from './ModelsScreen';
import { ModelButton, type Action } from '../components/Buttons';
import { Notice } from '../components/Notice';
import { useReadAloud } from '../hooks/use-speech';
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

export interface ReplyProps {
  prompt: Prompt;
  onRetry(prompt: Prompt): void;
  onListen(): void;
  onBack(): void;
}

/** Shows and speaks the failure. It keeps the prompt, so that the user never has to repeat it. */
export function FailedReply({ prompt, failure, onRetry, onListen, onBack }: ReplyProps & { failure: ReplyFailure }) {
  const { t } = useTranslation();
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const { name, icon } = FAILURE_NOTICES[failure.code] ?? DEFAULT_FAILURE_NOTICE;
  const model = useModel(prompt.modelId);
  const isModelFailure = name === 'other' || name === 'refused';
  const title = t(`watch.failures.${name}.title`);
  const message = t(`watch.failures.${name}.message`);
  useReadAloud(`${title}\n\n${message}`, { startsOnMount: true });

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
      header={
        isModelFailure && model ? <ModelButton model={model} onPress={() => setIsChoosingModel(true)} /> : undefined
      }
      isError={name === 'other'}
      title={title}
      message={message}
      action={getAction()}
      onBack={onBack}
    />
  );
}
