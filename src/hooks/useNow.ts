import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 20_000;

/** Epoch milliseconds, updated often enough for text that counts minutes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
