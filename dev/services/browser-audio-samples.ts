import { audioSamples, type AudioSamples } from '@/services/audio-samples';

import { encodeWav, WAV_SAMPLE_RATE } from './wav';

export const browserAudioSamples: AudioSamples = {
  ...audioSamples,
  /** A browser records WebM, which the server does not take. */
  async exportRecording(uri) {
    const context = new OfflineAudioContext(1, 1, WAV_SAMPLE_RATE);
    const audio = await context.decodeAudioData(await (await fetch(uri)).arrayBuffer());
    const file = new Blob([encodeWav(audio.getChannelData(0))]);
    return { uri: URL.createObjectURL(file), name: 'recording.wav', mimeType: 'audio/wav' };
  },
};
