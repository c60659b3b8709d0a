import { applyBook } from '@/lib/bookAutofill';
import { EMPTY_FORM_VALUES } from '@/lib/listingForm';

const FIRST_BOOK = { isbn: '1', title: 'First', edition: '8th', courseCodes: ['CHM 113'] };
const SECOND_BOOK = { isbn: '2', title: 'Second', courseCodes: ['BIO 181'] };
const FILLED_VALUES = applyBook(EMPTY_FORM_VALUES, '1', FIRST_BOOK);

test('keeps a filled field that the seller has since edited', () => {
  const values = applyBook({ ...FILLED_VALUES, title: 'First, annotated' }, '2', SECOND_BOOK);

  expect(values).toMatchObject({ title: 'First, annotated', courseCodes: ['BIO 181'] });
});

test('clears a filled field that the second book lacks', () => {
  expect(applyBook(FILLED_VALUES, '2', SECOND_BOOK).edition).toBe('');
});

test('clears the first book’s values for an unknown ISBN', () => {
  expect(applyBook(FILLED_VALUES, '3', null)).toMatchObject({ title: '', courseCodes: [] });
});

test.each([
  ['chips', { courseCodes: ['MAT 265'], courseInput: '' }],
  ['unconfirmed text', { courseCodes: [], courseInput: 'mat265' }],
])('adds no course to the seller’s own %s', (_, courseValues) => {
  const values = applyBook({ ...EMPTY_FORM_VALUES, ...courseValues }, '1', FIRST_BOOK);

  expect(values).toMatchObject(courseValues);
});
