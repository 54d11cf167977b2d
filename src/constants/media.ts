import type { IconName } from './icons';
import { tints, type Tint } from './tokens';

export const MEDIA_KINDS = ['image', 'video', 'music', 'sfx'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_ICONS: Record<MediaKind, { icon: IconName; tint: Tint }> = {
  image: { icon: 'image-outline', tint: 'violet' },
  video: { icon: 'movie-open-outline', tint: 'green' },
  music: { icon: 'music-note', tint: 'pink' },
  sfx: { icon: 'waveform', tint: 'sky' },
};

export const AUDIO_GRADIENTS = {
  music: [tints.pink, tints.indigo],
  sfx: [tints.sky, tints.indigo],
} as const;

export const IMAGE_ASPECT_RATIOS = { square: 1, portrait: 2 / 3, landscape: 3 / 2 } as const;
export const VIDEO_ASPECT_RATIO = 16 / 9;

export const VIDEO_DURATIONS = [4, 8] as const;
export const AUDIO_DURATION_RANGES = { music: { min: 10, max: 90 }, sfx: { min: 1, max: 20 } } as const;

export const MAX_SAMPLE_MEGABYTES = 10;
export const MAX_SAMPLE_SECONDS = 60;
