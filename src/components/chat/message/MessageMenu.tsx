import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { ModelSheet } from '@/components/common/ModelSheet';
import { Sheet } from '@/components/common/Sheet';
import { PlainInput } from '@/components/common/TextField';
import { useReplyRequests, useReportReplyMutation, useStartEdit } from '@/hooks/chat/use-message-mutations';
import { useCopyText } from '@/hooks/use-copy-text';
import { useModels } from '@/hooks/use-models';
import { useIsOnline } from '@/hooks/use-online';
import { useServices } from '@/hooks/use-services';
import { useReadAloud } from '@/hooks/voice/use-read-aloud';
import type { Message, ModelInfo } from '@/services/api/generated';
import { convertToPlainText } from '@/utils/markdown/plain-text';

const REPORT_REASONS = [
  { reason: 'harmful', icon: 'alert-octagon-outline', tint: 'red' },
  { reason: 'incorrect', icon: 'close-circle-outline', tint: 'orange' },
  { reason: 'other', icon: 'comment-question-outline', tint: 'slate' },
] as const;

interface MenuProps {
  message: Message;
  onClose: () => void;
}

export function PromptMenu({ message, onClose }: MenuProps) {
  const { t } = useTranslation();
  const startEdit = useStartEdit();
  const [isSelecting, setIsSelecting] = useState(false);
  const textActions = useTextActions(message, () => setIsSelecting(true));
  if (isSelecting) return <SelectTextSheet text={message.text} onClose={onClose} />;

  const editAction: SheetAction = {
    title: t('chat.message.edit'),
    icon: 'pencil-outline',
    onPress: () => startEdit(message),
  };
  return <ActionSheet title={t('chat.message.yourMessage')} actions={[editAction, ...textActions]} onClose={onClose} />;
}

export function ReplyMenu({ message, model, onClose }: MenuProps & { model: ModelInfo | undefined }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'select' | 'models' | 'report'>('menu');
  const textActions = useTextActions(message, () => setStep('select'));
  const { regenerateWith } = useReplyRequests(message);
  const isDisabled = !useIsOnline();

  if (step === 'select') return <SelectTextSheet text={convertToPlainText(message.text)} onClose={onClose} />;
  if (step === 'models') return <RegenerateSheet message={message} onClose={onClose} />;
  if (step === 'report') return <ReportSheet message={message} onClose={onClose} />;

  const actions: SheetAction[] = [
    ...textActions,
    {
      title: t('chat.message.regenerate'),
      icon: 'refresh',
      isDisabled: isDisabled || !model,
      onPress: () => model && regenerateWith(model),
    },
    {
      title: t('chat.message.tryAnotherModel'),
      icon: 'swap-horizontal',
      tint: 'orange',
      isDisabled,
      opensStep: true,
      onPress: () => setStep('models'),
    },
    {
      title: t('chat.report.action'),
      icon: 'flag-outline',
      tint: 'red',
      isDisabled,
      opensStep: true,
      onPress: () => setStep('report'),
    },
  ];
  return <ActionSheet title={t('chat.message.reply')} actions={actions} onClose={onClose} />;
}

function useTextActions({ id, text }: Message, onSelectText: () => void): SheetAction[] {
  const { t } = useTranslation();
  const { system } = useServices();
  const copyText = useCopyText();
  const reading = useReadAloud({ markdown: text, sourceId: id });
  if (text === '') return [];
  return [
    { title: t('common.copy'), icon: 'content-copy', tint: 'blue', onPress: () => void copyText(text) },
    { title: reading.label, icon: reading.icon, tint: 'pink', onPress: reading.toggleReading },
    {
      title: t('chat.message.selectText'),
      icon: 'cursor-text',
      tint: 'indigo',
      opensStep: true,
      onPress: onSelectText,
    },
    {
      title: t('common.share'),
      icon: 'share-variant-outline',
      tint: 'green',
      onPress: () => void system.shareText(text),
    },
  ];
}

export function RegenerateSheet({ message, onClose }: MenuProps) {
  const { t } = useTranslation();
  const { regenerateWith } = useReplyRequests(message);
  return (
    <ModelSheet
      title={t('chat.message.tryAnotherModel')}
      models={useModels('chat', 'search')}
      onSelect={regenerateWith}
      onClose={onClose}
    />
  );
}

function ReportSheet({ message, onClose }: MenuProps) {
  const { t } = useTranslation();
  const { mutate } = useReportReplyMutation(message.id);
  const actions = REPORT_REASONS.map(({ reason, icon, tint }) => ({
    title: t(`chat.report.${reason}`),
    icon,
    tint,
    onPress: () => mutate(reason),
  }));
  return <ActionSheet title={t('chat.report.title')} actions={actions} onClose={onClose} />;
}

/** A long press on a bubble opens its menu, so text is selected here instead. */
function SelectTextSheet({ text, onClose }: { text: string; onClose: () => void }) {
  const { t } = useTranslation();
  const title = t('chat.message.selectText');
  return (
    <Sheet title={title} onClose={onClose}>
      {/* On iOS only an input can select part of its text. */}
      {Platform.OS === 'ios' ? (
        <PlainInput label={title} value={text} multiline readOnly scrollEnabled={false} />
      ) : (
        <AppText selectable>{text}</AppText>
      )}
    </Sheet>
  );
}
