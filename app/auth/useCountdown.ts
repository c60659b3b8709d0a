import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts against the wall clock, because timers stop while the user is in the mail app. */
export function useCountdown(initialSeconds: number) {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function startCountdown(seconds: number) {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, startCountdown };
}
