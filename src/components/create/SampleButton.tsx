import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { MAX_SAMPLE_MEGABYTES, MAX_SAMPLE_SECONDS } from '@/constants/media';
import type { useSampleUpload } from '@/hooks/create/use-input-upload';
import { useExplainDeniedPermission } from '@/hooks/use-denied-permission';
import { useServices } from '@/hooks/use-services';

import { RecordingDialog } from './RecordingDialog';

interface SampleButtonProps {
  upload: ReturnType<typeof useSampleUpload>;
  isDisabled: boolean;
}

/** Offers to pick or record a sample. */
export function SampleButton({ upload, isDisabled }: SampleButtonProps) {
  const { t } = useTranslation();
  const { audioSamples } = useServices();
  const explainDeniedPermission = useExplainDeniedPermission();
  const [step, setStep] = useState<'source' | 'recording'>();

  async function openRecorder() {
    if (await audioSamples.requestMicrophone()) return setStep('recording');
    await explainDeniedPermission({
      icon: 'microphone-off',
      title: t('create.sample.deniedTitle'),
      message: t('create.sample.deniedMessage'),
    });
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="music-note-plus"
        label={t('create.sample.add')}
        isLoading={upload.isUploading}
        isDisabled={isDisabled}
        onPress={() => setStep('source')}
      />
      {step === 'source' && (
        <ActionSheet
          title={t('create.sample.add')}
          onClose={() => setStep(undefined)}
          actions={[
            {
              title: t('create.sample.pick'),
              description: t('create.sample.pickDescription', {
                megabytes: MAX_SAMPLE_MEGABYTES,
                seconds: MAX_SAMPLE_SECONDS,
              }),
              icon: 'file-music-outline',
              tint: 'blue',
              onPress: upload.pickSample,
            },
            {
              title: t('create.sample.record'),
              description: t('create.sample.recordDescription'),
              icon: 'microphone-outline',
              tint: 'pink',
              onPress: openRecorder,
            },
          ]}
        />
      )}
      {step === 'recording' && (
        <RecordingDialog onRecorded={upload.uploadRecording} onClose={() => setStep(undefined)} />
      )}
    </>
  );
}
