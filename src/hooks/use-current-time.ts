import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns epoch milliseconds, updated often enough for text such as "Today" or "4 min ago". */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
