import { useCurrentTime } from '@/hooks/useCurrentTime';

/** Whether the ISO `time` is in the past, updated once a minute. */
export function useHasPassed(time: string | undefined): boolean {
  const nowMs = useCurrentTime();
  return time !== undefined && Date.parse(time) <= nowMs;
}
