import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed often enough for labels such as "Today". */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
