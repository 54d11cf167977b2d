import { useImperativeHandle } from 'react';

import type { AudioSamples } from '@/services/audio-samples';
import type { Services } from '@/services/services';
import { getStoredFileName } from '@/utils/media';

const FakeRecorder: AudioSamples['Recorder'] = ({ ref }) => {
  useImperativeHandle(ref, () => ({ start: async () => undefined, stop: async () => 'file:///recording.m4a' }));
  return null;
};

export function createFakeMediaServices(): Pick<Services, 'mediaFiles' | 'playback' | 'audioSamples'> {
  return {
    mediaFiles: {
      cacheFile: jest.fn(async (url) => `file:///${getStoredFileName(url)}`),
      cacheVideoPoster: jest.fn(async () => 'file:///poster.jpg'),
      deleteCachedFile: jest.fn(async () => undefined),
      saveToGallery: jest.fn(async () => 'saved' as const),
      saveToDirectory: jest.fn(async () => 'saved' as const),
      shareFile: jest.fn(async () => undefined),
    },
    playback: {
      createAudioPlayer: jest.fn((_uri, onStatus) => ({
        play: jest.fn(async () => onStatus({ isPlaying: true, positionSeconds: 0 })),
        pause: jest.fn(() => onStatus({ isPlaying: false, positionSeconds: 0 })),
        seekTo: jest.fn(async () => undefined),
        release: jest.fn(),
      })),
      playListeningCue: jest.fn(async () => undefined),
      VideoPlayer: () => null,
    },
    audioSamples: {
      pickFile: jest.fn(async () => undefined),
      requestMicrophone: jest.fn(async () => true),
      Recorder: FakeRecorder,
      exportRecording: async (uri) => ({ uri, name: 'recording.m4a', mimeType: 'audio/mp4' }),
    },
  };
}
