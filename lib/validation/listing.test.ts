import { EMPTY_FORM_VALUES } from '@/lib/listingForm';
import { confirmCourseInput, listingSchema } from '@/lib/validation/listing';

const VALID_VALUES = {
  ...EMPTY_FORM_VALUES,
  photos: [{ key: 'key' }],
  title: 'Organic Chemistry',
  courseCodes: ['CHM 113'],
  condition: 'good',
  price: '40',
};

const isValid = (overrides) => listingSchema.isValidSync({ ...VALID_VALUES, ...overrides });

test.each([
  ['title', 120],
  ['authors', 120],
  ['edition', 30],
  ['notes', 500],
])('limits %s to %i code points', (name, maxLength) => {
  expect(isValid({ [name]: '😀'.repeat(maxLength) })).toBe(true);
  expect(isValid({ [name]: '😀'.repeat(maxLength + 1) })).toBe(false);
});

test('does not count padding towards the minimum title length', () => {
  expect(isValid({ title: ' ab ' })).toBe(false);
});

test('refuses invalid unconfirmed course text beside a valid chip', () => {
  expect(isValid({ courseInput: 'C 113' })).toBe(false);
});

test('leaves a fourth course in the input', () => {
  expect(confirmCourseInput(['CHM 113'], 'bio181, chm113,mat265, phy121')).toEqual({
    courseCodes: ['CHM 113', 'BIO 181', 'MAT 265'],
    courseInput: 'phy121',
  });
});
