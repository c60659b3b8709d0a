import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';

const EARLIEST_HOUR = 9;
const LATEST_HOUR = 18;
const NOON = { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 };

/** The first half hour that is an hour away, or the next noon if that is outside daytime. */
export function getDefaultMeetupTime(now: Date): Date {
  const time = roundToNearestMinutes(addHours(now, 1), { nearestTo: 30, roundingMethod: 'ceil' });
  if (time.getHours() > LATEST_HOUR) {
    return set(addDays(time, 1), NOON);
  }
  return time.getHours() < EARLIEST_HOUR ? set(time, NOON) : time;
}

export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, { ...NOON, hours: time.getHours(), minutes: time.getMinutes() });
}
