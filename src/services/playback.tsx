import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ComponentType } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

const STATUS_INTERVAL_MS = 200;

export interface AudioStatus {
  isPlaying: boolean;
  positionSeconds: number;
}

export interface AudioPlayer {
  play(): Promise<void>;
  pause(): void;
  seekTo(seconds: number): Promise<void>;
  release(): void;
}

interface VideoPlayerProps {
  uri: string;
  label: string;
  style: StyleProp<ViewStyle>;
}

export interface Playback {
  /** Returns a paused player, which rewinds when it reaches the end. */
  createAudioPlayer(uri: string, onStatus: (status: AudioStatus) => void): AudioPlayer;
  /** Plays the tone that says that the microphone is listening, without interrupting recognition. */
  playListeningCue(): Promise<void>;
  /** Loops a clip with the system's controls. It starts muted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

function VideoPlayer({ uri, label, style }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  useEffect(() => player.play(), [player]);
  // A SurfaceView on Android ignores the rounded corners of its parent.
  return (
    <VideoView
      player={player}
      aria-label={label}
      playsInline
      fullscreenOptions={{ enable: true }}
      surfaceType="textureView"
      style={style}
    />
  );
}

let cuePlayer: ReturnType<typeof createAudioPlayer> | undefined;

async function playListeningCue() {
  // Android would take the audio focus from the recognizer. On iOS, setting a mode would end its recording.
  if (Platform.OS === 'android')
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  cuePlayer ??= createAudioPlayer(require('../../assets/listening-cue.wav'), { keepAudioSessionActive: true });
  await cuePlayer.seekTo(0);
  cuePlayer.play();
}

export const playback: Playback = {
  createAudioPlayer(uri, onStatus) {
    const player = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
      if (didJustFinish) {
        player.pause();
        void player.seekTo(0);
      }
      onStatus({ isPlaying: playing && !didJustFinish, positionSeconds: didJustFinish ? 0 : currentTime });
    });
    return {
      async play() {
        await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
        player.play();
      },
      pause: () => player.pause(),
      seekTo: (seconds) => player.seekTo(seconds),
      release() {
        subscription.remove();
        player.pause();
        // remove only unregisters the player. release frees its decoder.
        player.remove();
        player.release();
      },
    };
  },
  playListeningCue,
  VideoPlayer,
};
