import { formatAge, formatTimeAgo } from '@/lib/dateFormat';

const NOW_MS = Date.parse('2026-03-01T12:00:00Z');

it.each([
  ['2026-03-01T12:05:00Z', 'now', 'just now'],
  ['2026-03-01T11:59:01Z', 'now', 'just now'],
  ['2026-03-01T11:58:00Z', '2m', '2 minutes ago'],
  ['2026-03-01T10:01:00Z', '1h', '1 hour ago'],
  ['2026-02-24T12:00:00Z', '5d', '5 days ago'],
  ['2026-02-10T12:00:00Z', '2w', '2 weeks ago'],
  ['2025-12-01T12:00:00Z', '3mo', '3 months ago'],
])('formats the age of %s as %s', (timestamp, expectedAge, expectedTimeAgo) => {
  expect(formatAge(timestamp, NOW_MS)).toBe(expectedAge);
  expect(formatTimeAgo(timestamp, NOW_MS)).toBe(expectedTimeAgo);
});
