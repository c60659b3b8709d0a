import { addDays } from 'date-fns/addDays';
import { date, object, string } from 'yup';

import { countCodePoints, hasLengthBetween, toSingleLine } from '@/lib/validation/text';

export const MAX_MESSAGE_LENGTH = 1000;
const MAX_SPOT_LENGTH = 80;
const MAX_MEETUP_LEAD_DAYS = 365;

export function isValidMessageBody(text: string): boolean {
  return hasLengthBetween(text.trim(), 1, MAX_MESSAGE_LENGTH);
}

export const meetupSchema = object({
  meetupSpot: string()
    .transform(toSingleLine)
    .required('Choose a spot or type one.')
    .test(
      'maxLength',
      `Use at most ${MAX_SPOT_LENGTH} characters.`,
      (spot = '') => countCodePoints(spot) <= MAX_SPOT_LENGTH,
    ),
  meetupAt: date()
    .required()
    .test('isFuture', 'That time has passed. Choose a later one.', (time) => time > new Date())
    .test(
      'isWithinYear',
      'Choose a date within the next year.',
      (time) => time < addDays(new Date(), MAX_MEETUP_LEAD_DAYS),
    ),
});
