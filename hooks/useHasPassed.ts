import { useCallback, useSyncExternalStore } from 'react';

/** Timers stop in the background and overflow after 24 days, so the clock is polled instead. */
const CHECK_INTERVAL_MS = 5_000;

/** Whether the ISO `time` is in the past. The component renders again when that changes. */
export function useHasPassed(time: string | undefined): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = time === undefined ? undefined : setInterval(onChange, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [time],
  );
  return useSyncExternalStore(
    subscribe,
    () => time !== undefined && Date.parse(time) <= Date.now(),
  );
}
