import type { MediaKind } from '@/constants/media';

interface JobPricing {
  costPerJob?: number;
  costPeriodSeconds?: number;
}

/** Returns the price of a job, as the server calculates it. */
export function calculateJobCost({ costPerJob = 0, costPeriodSeconds }: JobPricing, durationSeconds = 0): number {
  return costPeriodSeconds ? costPerJob * Math.max(Math.ceil(durationSeconds / costPeriodSeconds), 1) : costPerJob;
}

export function getMediaKind(jobType: MediaKind | 'image_edit'): MediaKind {
  return jobType === 'image_edit' ? 'image' : jobType;
}

/** Formats 65 as "1:05". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(Math.round(seconds), 0);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Returns the image size whose shape is nearest to that of a photo. */
export function findNearestSize({ width = 1, height = 1 }: { width?: number; height?: number }) {
  if (width > height * 1.2) return 'landscape';
  return height > width * 1.2 ? 'portrait' : 'square';
}

/** Returns the name of the file behind a signed URL. It stays the same when the signature changes. */
export function getStoredFileName(url: string): string {
  return url.replace(/\?.*/, '').replace(/.*\//, '');
}
