import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from '@/lib/listingFormat';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const AGE_UNITS = [
  { name: 'year', symbol: 'y', durationMs: 365 * DAY_MS },
  { name: 'month', symbol: 'mo', durationMs: 30 * DAY_MS },
  { name: 'week', symbol: 'w', durationMs: 7 * DAY_MS },
  { name: 'day', symbol: 'd', durationMs: DAY_MS },
  { name: 'hour', symbol: 'h', durationMs: HOUR_MS },
  { name: 'minute', symbol: 'm', durationMs: MINUTE_MS },
];

/** Returns undefined below one minute, and for a future `timestamp` caused by clock skew. */
function measureAge(timestamp: string, nowMs: number) {
  const ageMs = nowMs - Date.parse(timestamp);
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit && { ...unit, count: Math.floor(ageMs / unit.durationMs) };
}

/** "now", "2m", "3h", "5d". */
export function formatAge(timestamp: string, nowMs = Date.now()): string {
  const age = measureAge(timestamp, nowMs);
  return age ? `${age.count}${age.symbol}` : 'now';
}

/** "just now", "2 minutes ago", "1 day ago". */
export function formatTimeAgo(timestamp: string, nowMs = Date.now()): string {
  const age = measureAge(timestamp, nowMs);
  return age ? `${formatCount(age.count, age.name)} ago` : 'just now';
}

/** "Joined Aug 2025". */
export function formatJoinDate(timestamp: string): string {
  return `Joined ${format(timestamp, 'MMM yyyy')}`;
}

/** "8 Jan", or "8 Jan 2025" in another year. */
export function formatShortDate(timestamp: string, nowMs = Date.now()): string {
  return format(timestamp, isSameYear(timestamp, nowMs) ? 'd MMM' : 'd MMM yyyy');
}
