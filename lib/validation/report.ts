import { object, string } from 'yup';

import { hasLengthBetween } from '@/lib/validation/text';

const MAX_TEXT_LENGTH = 500;

export const reportSchema = object({
  reason: string().required('Choose a reason'),
  text: string().test('length', `Use at most ${MAX_TEXT_LENGTH} characters`, (text = '') =>
    hasLengthBetween(text.trim(), 0, MAX_TEXT_LENGTH),
  ),
});
