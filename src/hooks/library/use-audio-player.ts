import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { AudioPlayer, AudioStatus } from '@/services/playback';

import { useShowFailure } from '../use-failure';
import { useServices } from '../use-services';
import { useHoldMicrophone } from '../voice/use-microphone';

/** Plays the audio at uri. It pauses when its screen loses focus. */
export function useAudioPlayer(uri: string | undefined) {
  const { playback } = useServices();
  const showFailure = useShowFailure();
  const isFocused = useIsFocused();
  const playerRef = useRef<AudioPlayer>(undefined);
  const [status, setStatus] = useState<AudioStatus>({ isPlaying: false, positionSeconds: 0 });
  useHoldMicrophone(status.isPlaying);

  useEffect(() => {
    if (!uri) return undefined;
    const player = playback.createAudioPlayer(uri, setStatus);
    playerRef.current = player;
    return () => {
      playerRef.current = undefined;
      player.release();
    };
  }, [playback, uri]);

  useEffect(() => {
    if (!isFocused) playerRef.current?.pause();
  }, [isFocused]);

  return {
    ...status,
    togglePlayback() {
      if (status.isPlaying) playerRef.current?.pause();
      else playerRef.current?.play().catch(showFailure);
    },
    seekTo(positionSeconds: number) {
      setStatus({ ...status, positionSeconds });
      playerRef.current?.seekTo(positionSeconds).catch(showFailure);
    },
  };
}
