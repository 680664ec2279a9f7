import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns the whole seconds that remain of durationSeconds, counted from the first render. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers stop while the app is in the background, so each tick reads the clock.
    const endTime = Date.now() + durationSeconds * SECOND_MS;
    const intervalId = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - Date.now()) / SECOND_MS));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(intervalId);
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [durationSeconds]);

  return remainingSeconds;
}
