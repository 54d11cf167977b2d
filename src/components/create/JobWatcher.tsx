import { useJobWatcher } from '@/hooks/create/use-job-watcher';

/** Draws nothing. As a component of its own, it keeps polling from rendering the navigator again. */
export function JobWatcher() {
  useJobWatcher();
  return null;
}
