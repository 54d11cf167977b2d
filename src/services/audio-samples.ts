import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useImperativeHandle, type ComponentType, type Ref } from 'react';

import { pickFile, type PickedDocument } from './document-picker';
import type { LocalFile } from './files';

export interface RecorderHandle {
  start(): Promise<void>;
  /** Returns the URI of the recording. */
  stop(): Promise<string>;
}

/** The two sources of a music sample. */
export interface AudioSamples {
  /** Returns undefined if the user cancels. */
  pickFile(): Promise<PickedDocument | undefined>;
  requestMicrophone(): Promise<boolean>;
  /** Draws nothing. expo-audio gives a recorder only to a component, and releases it on unmount. */
  Recorder: ComponentType<{ ref: Ref<RecorderHandle> }>;
  /** Returns a recording as a file that the server accepts. */
  exportRecording(uri: string): Promise<LocalFile>;
}

function Recorder({ ref }: { ref: Ref<RecorderHandle> }) {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  useImperativeHandle(ref, () => ({
    async start() {
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    async stop() {
      await recorder.stop();
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      if (!recorder.uri) throw new Error('recorder has no uri after stop');
      return recorder.uri;
    },
  }));
  return null;
}

export const audioSamples: AudioSamples = {
  pickFile: () => pickFile(['audio/*']),
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  Recorder,
  exportRecording: async (uri) => ({ uri, name: 'recording.m4a', mimeType: 'audio/mp4' }),
};
