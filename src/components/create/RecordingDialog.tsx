import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ProgressBar } from '@/components/common/ProgressBar';
import { MAX_SAMPLE_SECONDS } from '@/constants/media';
import { useElapsedSeconds } from '@/hooks/create/use-elapsed-seconds';
import { useFeedback } from '@/hooks/use-feedback';
import { useServices } from '@/hooks/use-services';
import { useHoldMicrophone } from '@/hooks/voice/use-microphone';
import type { RecorderHandle } from '@/services/audio-samples';
import type { LocalFile } from '@/services/files';
import { formatDuration } from '@/utils/media';

/** Stopping takes a moment, and the server refuses a longer sample. */
const STOP_AFTER_MS = (MAX_SAMPLE_SECONDS - 1) * 1000;

interface RecordingDialogProps {
  onRecorded: (file: LocalFile) => void;
  onClose: () => void;
}

export function RecordingDialog({ onRecorded, onClose }: RecordingDialogProps) {
  const { t } = useTranslation();
  const { audioSamples } = useServices();
  const { showSnackbar } = useFeedback();
  const recorderRef = useRef<RecorderHandle>(null);
  const [startTime, setStartTime] = useState<number>();
  const [isBusy, setIsBusy] = useState(false);
  const elapsedSeconds = useElapsedSeconds(startTime);
  const isRecording = startTime !== undefined;
  useHoldMicrophone(true);

  function showRecordingFailure() {
    showSnackbar({ message: t('create.sample.recordingFailed') });
    onClose();
  }

  async function startRecording() {
    setIsBusy(true);
    await recorderRef.current?.start().then(() => setStartTime(Date.now()), showRecordingFailure);
    setIsBusy(false);
  }

  async function finishRecording() {
    if (isBusy) return;
    setIsBusy(true);
    await recorderRef.current?.stop().then(audioSamples.exportRecording).then(onRecorded, showRecordingFailure);
    onClose();
  }

  async function discardRecording() {
    if (isBusy) return;
    if (isRecording) await recorderRef.current?.stop().catch(showRecordingFailure);
    onClose();
  }

  const finishAutomatically = useEffectEvent(finishRecording);
  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setTimeout(() => void finishAutomatically(), STOP_AFTER_MS);
    // The system pauses the recorder in the background, while the elapsed time would continue.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') void finishAutomatically();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isRecording]);

  return (
    <Dialog
      icon="microphone"
      title={t(isRecording ? 'create.sample.recordingNow' : 'create.sample.record')}
      message={t('create.sample.recordHint', { seconds: MAX_SAMPLE_SECONDS })}
      isDestructive={isRecording}
      // The back button and a tap beside the dialog keep what was recorded.
      onClose={isRecording ? finishRecording : discardRecording}
    >
      <audioSamples.Recorder ref={recorderRef} />
      <AppText variant="display" align="center">
        {formatDuration(elapsedSeconds)}
      </AppText>
      <ProgressBar label={t('create.sample.recording')} progress={elapsedSeconds / MAX_SAMPLE_SECONDS} />
      <Button
        icon={isRecording ? 'stop' : 'record'}
        label={t(isRecording ? 'create.sample.stop' : 'create.sample.start')}
        isLoading={isBusy}
        onPress={isRecording ? finishRecording : startRecording}
      />
      <Button variant="outlined" label={t('common.cancel')} onPress={discardRecording} />
    </Dialog>
  );
}
