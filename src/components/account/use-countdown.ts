import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down to a deadline, so that time spent in another app counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [runCount, setRunCount] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const deadlineMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(Math.round((deadlineMs - Date.now()) / 1000), 0);
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, runCount]);

  function restart(): void {
    setRemainingSeconds(durationSeconds);
    setRunCount(runCount + 1);
  }

  return { remainingSeconds, restart };
}
