import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { playback } from '@/services/playback';

import { simulateAndroid } from './support/platform';

const mockPlayer = {
  addListener: jest.fn((_name: string, _listener: (status: object) => void) => ({ remove: jest.fn() })),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(() => mockPlayer), setAudioModeAsync: jest.fn() }));
jest.mock('expo-video', () => ({}));

beforeEach(() => jest.mocked(setAudioModeAsync).mockClear());

describe('audio player', () => {
  beforeEach(() => Object.values(mockPlayer).forEach((method) => method.mockClear()));

  it('plays in the silent mode of iOS', async () => {
    await playback.createAudioPlayer('file:///a.wav', jest.fn()).play();

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  it('rewinds at the end, which expo-audio does not', () => {
    playback.createAudioPlayer('file:///a.wav', jest.fn());

    mockPlayer.addListener.mock.lastCall?.[1]({ playing: true, currentTime: 30, didJustFinish: true });

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  });

  it('releases the native player', () => {
    playback.createAudioPlayer('file:///a.wav', jest.fn()).release();

    expect(mockPlayer.release).toHaveBeenCalled();
  });
});

describe('listening cue', () => {
  it('keeps the audio session of the iOS recognizer active', async () => {
    await playback.playListeningCue();

    expect(createAudioPlayer).toHaveBeenLastCalledWith(expect.anything(), { keepAudioSessionActive: true });
  });

  it('does not change the audio mode on iOS', async () => {
    await playback.playListeningCue();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  describe('on Android', () => {
    afterEach(() => jest.restoreAllMocks());

    it('requests no audio focus', async () => {
      simulateAndroid(34);

      await playback.playListeningCue();

      expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ interruptionMode: 'mixWithOthers' }));
    });
  });
});
