import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { MAX_SCAN_PAGES } from '@/constants/tools';
import type { Shutter } from '@/services/camera';
import { playHaptic } from '@/services/haptics';
import type { Photo } from '@/services/photo-picker';

import { useServices } from '../use-services';

/** Asks for the camera, and collects the pages that the user photographs. */
export function usePageCapture() {
  const { camera } = useServices();
  const shutterRef = useRef<Shutter>(null);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { data: isGranted, isError } = useQuery({
    queryKey: ['camera-permission'],
    queryFn: () => camera.requestPermission(),
    networkMode: 'always',
    gcTime: 0,
    // The system's prompt itself takes the focus, so asking again on focus could loop.
    refetchOnWindowFocus: false,
    meta: { isTransient: true },
  });

  const capture = useMutation({
    mutationFn: async () => shutterRef.current?.takePhoto(),
    onMutate: () => playHaptic('impact'),
    onSuccess: (photo) => photo && setPhotos((current) => [...current, photo]),
  });

  return {
    shutterRef,
    photos,
    isGranted,
    isUnavailable: isError || status === 'failed',
    hasCaptureFailed: capture.isError,
    canCapture: status === 'ready' && !capture.isPending && photos.length < MAX_SCAN_PAGES,
    setStatus,
    capturePage: () => capture.mutate(),
    removePage: (index: number) => setPhotos(photos.filter((_, otherIndex) => otherIndex !== index)),
  };
}
