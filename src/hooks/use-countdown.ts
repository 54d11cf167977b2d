import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Returns the whole seconds that remain, and a function that restarts the countdown. */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  function restartCountdown(seconds: number) {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, restartCountdown];
}
