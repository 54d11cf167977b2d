import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Returns the seconds since startTime, in epoch milliseconds, or zero while there is none. */
export function useElapsedSeconds(startTime: number | undefined): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (startTime === undefined) return undefined;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [startTime]);
  return startTime === undefined ? 0 : Math.max(now - startTime, 0) / 1000;
}
