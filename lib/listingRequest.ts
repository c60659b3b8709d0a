import { ApiError } from '@/lib/api/ApiError';
import { getCodeMessage } from '@/lib/api/errorMessages';
import type { Listing, Schemas } from '@/lib/api/types';
import type { ListingFormValues } from '@/lib/listingForm';
import { parseIsbn } from '@/lib/validation/isbn';
import { confirmCourseInput } from '@/lib/validation/listing';
import { parsePrice } from '@/lib/validation/price';
import { toSingleLine } from '@/lib/validation/text';

type ListingRequest = Schemas['ListingRequest'];
type FormErrors = Partial<Record<Exclude<keyof ListingFormValues, 'autofill'>, string>>;

/** The form field that edits each request field. */
const FORM_FIELD_NAMES = {
  photoKeys: 'photos',
  title: 'title',
  courseCodes: 'courseCodes',
  condition: 'condition',
  priceDollars: 'price',
  isbn: 'isbn',
  authors: 'authors',
  edition: 'edition',
  accessCode: 'accessCode',
  notes: 'notes',
} as const;

const REQUEST_FIELD_NAMES = Object.keys(FORM_FIELD_NAMES) as (keyof typeof FORM_FIELD_NAMES)[];

/** `values` must have passed `listingSchema`. Empty optional fields are left undefined. */
export function toListingRequest(values: ListingFormValues, photoKeys: string[]): ListingRequest {
  const { condition } = values;
  const priceDollars = parsePrice(values.price);
  if (condition === null || priceDollars === null) {
    throw new Error(`Invalid condition "${condition}" or price "${values.price}"`);
  }
  return {
    photoKeys,
    title: toSingleLine(values.title),
    courseCodes: confirmCourseInput(values.courseCodes, values.courseInput).courseCodes,
    condition,
    priceDollars,
    isbn: parseIsbn(values.isbn) ?? undefined,
    authors: toSingleLine(values.authors) || undefined,
    edition: toSingleLine(values.edition) || undefined,
    accessCode: values.accessCode ?? undefined,
    notes: values.notes.trim() || undefined,
  };
}

/** Returns the patch that turns `listing` into `request`, or null when they are equal. */
export function createListingPatch(
  listing: Listing,
  request: ListingRequest,
): Schemas['ListingPatch'] | null {
  const changes = REQUEST_FIELD_NAMES.flatMap((name) => {
    const clearedValue = name === 'accessCode' ? null : '';
    const value = request[name] ?? clearedValue;
    const isChanged = JSON.stringify(value) !== JSON.stringify(listing[name] ?? clearedValue);
    return isChanged ? [[name, value]] : [];
  });
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

/** Returns the messages of `error` that belong beside a form field, or null when none does. */
export function getFormErrors(error: unknown): FormErrors | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  if (error.code === 'photo_invalid' || error.code === 'photo_too_large') {
    return { photos: getCodeMessage(error.code) };
  }
  const entries = REQUEST_FIELD_NAMES.filter((name) => name in error.fields).map((name) => [
    FORM_FIELD_NAMES[name],
    error.fields[name],
  ]);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
