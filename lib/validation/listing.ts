import { array, object, string } from 'yup';

import { COURSE_CODE_ERROR, parseCourseCode } from '@/lib/validation/courseCode';
import { parseIsbn } from '@/lib/validation/isbn';
import { parsePrice, PRICE_ERROR } from '@/lib/validation/price';
import { countCodePoints, toSingleLine } from '@/lib/validation/text';

export const MAX_PHOTO_COUNT = 4;
export const MAX_COURSE_COUNT = 3;
export const MAX_NOTES_LENGTH = 500;

/** Moves the comma-separated codes of `input` into `courseCodes`. What cannot be added remains. */
export function confirmCourseInput(courseCodes: string[], input: string) {
  const confirmedCodes = new Set(courseCodes);
  const remainingParts: string[] = [];
  for (const part of input.split(',').map(toSingleLine).filter(Boolean)) {
    const code = parseCourseCode(part);
    if (code !== null && (confirmedCodes.has(code) || confirmedCodes.size < MAX_COURSE_COUNT)) {
      confirmedCodes.add(code);
    } else {
      remainingParts.push(part);
    }
  }
  return { courseCodes: [...confirmedCodes], courseInput: remainingParts.join(', ') };
}

function getCourseError(courseCodes: string[], input: string): string | null {
  const confirmed = confirmCourseInput(courseCodes, input);
  const isFull = confirmed.courseCodes.length === MAX_COURSE_COUNT;
  if (confirmed.courseInput !== '') {
    return isFull ? `Add at most ${MAX_COURSE_COUNT} courses` : COURSE_CODE_ERROR;
  }
  return confirmed.courseCodes.length === 0 ? 'Add the course that uses this book' : null;
}

function createTextSchema(maxLength: number, normalize = toSingleLine) {
  return string().test(
    'maxLength',
    `Use at most ${maxLength} characters`,
    (text = '') => countCodePoints(normalize(text)) <= maxLength,
  );
}

/** Validates `ListingFormValues`. Formik passes an empty string as undefined. */
export const listingSchema = object({
  photos: array().min(1, 'Add a photo of the book'),
  title: createTextSchema(120)
    .required('Enter the book’s title')
    .test(
      'minLength',
      'Use at least 3 characters',
      (title) => countCodePoints(toSingleLine(title)) >= 3,
    ),
  courseCodes: array(string().required()).test('courses', (courseCodes = [], context) => {
    const message = getCourseError(courseCodes, context.parent.courseInput ?? '');
    return message === null || context.createError({ message });
  }),
  condition: string().required('Choose a condition'),
  price: string()
    .required('Enter a price, or 0 to give it away')
    .test('price', PRICE_ERROR, (price) => parsePrice(price) !== null),
  isbn: string().test(
    'isbn',
    'That isn’t a valid ISBN. Check its 10 or 13 digits.',
    (isbn = '') => isbn.trim() === '' || parseIsbn(isbn) !== null,
  ),
  authors: createTextSchema(120),
  edition: createTextSchema(30),
  notes: createTextSchema(MAX_NOTES_LENGTH, (notes) => notes.trim()),
});
