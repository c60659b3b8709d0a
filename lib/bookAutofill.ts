import type { Book } from '@/lib/api/types';
import type { BookFields, ListingFormValues } from '@/lib/listingForm';

const TEXT_FIELD_NAMES = ['title', 'authors', 'edition'] as const;

/**
 * Fills the fields that are empty or still hold what the previous lookup wrote. `book` is null
 * for an unknown ISBN, which only clears the previous book's values.
 */
export function applyBook(
  values: ListingFormValues,
  isbn: string,
  book: Book | null,
): ListingFormValues {
  const previousFields = values.autofill.fields;
  const fields: Partial<BookFields> = {};

  for (const name of TEXT_FIELD_NAMES) {
    if (values[name].trim() === '' || values[name] === previousFields[name]) {
      fields[name] = book?.[name] ?? '';
    }
  }
  const joinedCodes = values.courseCodes.join();
  const hasOwnCodes = joinedCodes !== '' && joinedCodes !== previousFields.courseCodes?.join();
  if (!hasOwnCodes) {
    fields.courseCodes = values.courseInput.trim() === '' ? (book?.courseCodes ?? []) : [];
  }
  return { ...values, ...fields, autofill: { isbn, fields } };
}
