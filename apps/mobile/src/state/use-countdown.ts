import { useEffect, useState } from 'react';

/** Returns the whole seconds until `deadlineMs`, a Unix time in milliseconds, and 0 afterwards. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const initialTimer = setTimeout(() => setNowMs(Date.now()), 0);
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => {
      clearTimeout(initialTimer);
      clearInterval(timer);
    };
  }, [isRunning]);

  return isRunning ? Math.ceil((deadlineMs - nowMs) / 1000) : 0;
}
