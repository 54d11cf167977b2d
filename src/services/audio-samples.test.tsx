import { render } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { createRef } from 'react';

import { audioSamples, type RecorderHandle } from './audio-samples';

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

/** As documented, the recorder has a uri only if it was prepared, and iOS records only with allowsRecording. */
function createNativeRecorder() {
  let isPrepared = false;
  const recorder = {
    uri: null as string | null,
    prepareToRecordAsync: async () => void (isPrepared = true),
    record() {
      const allowsRecording = jest.mocked(setAudioModeAsync).mock.lastCall?.[0].allowsRecording;
      if (isPrepared && allowsRecording) recorder.uri = 'file:///recording.m4a';
    },
    stop: async () => undefined,
  };
  return recorder;
}

function renderRecorder(): RecorderHandle {
  (useAudioRecorder as jest.Mock).mockReturnValue(createNativeRecorder());
  const ref = createRef<RecorderHandle>();
  render(<audioSamples.Recorder ref={ref} />);
  return ref.current!;
}

it('returns the uri of a recording', async () => {
  const recorder = renderRecorder();

  await recorder.start();

  expect(await recorder.stop()).toBe('file:///recording.m4a');
});

it('leaves the recording mode on stop', async () => {
  const recorder = renderRecorder();
  await recorder.start();

  await recorder.stop();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ playsInSilentMode: true, allowsRecording: false });
});

it('rejects a stop without a recording', async () => {
  await expect(renderRecorder().stop()).rejects.toThrow('recorder has no uri');
});

it('reports a denied microphone', async () => {
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await audioSamples.requestMicrophone()).toBe(false);
});
