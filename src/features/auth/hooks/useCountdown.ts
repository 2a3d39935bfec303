import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts against the clock, because timers pause while the vendor is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}
