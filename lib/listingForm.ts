import type { AccessCode, Condition, Listing } from '@/lib/api/types';

/** A file on the phone, or a photo that the edited listing already has. */
export type FormPhoto = { fileName: string } | { key: string };

/** The fields that an ISBN lookup can fill. */
export interface BookFields {
  title: string;
  authors: string;
  edition: string;
  courseCodes: string[];
}

/** Stored as the draft, so a change of shape needs a new storage key version. */
export interface ListingFormValues extends BookFields {
  /** The first photo is the cover. */
  photos: FormPhoto[];
  /** Text in the course field that has not become a chip. */
  courseInput: string;
  condition: Condition | null;
  price: string;
  isbn: string;
  accessCode: AccessCode | null;
  notes: string;
  /** The ISBN of the latest lookup, and the values that it wrote. */
  autofill: { isbn: string; fields: Partial<BookFields> };
}

export const EMPTY_FORM_VALUES: ListingFormValues = {
  photos: [],
  title: '',
  courseCodes: [],
  courseInput: '',
  condition: null,
  price: '',
  isbn: '',
  authors: '',
  edition: '',
  accessCode: null,
  notes: '',
  autofill: { isbn: '', fields: {} },
};

export function toFormValues(listing: Listing): ListingFormValues {
  const { title, courseCodes, condition, notes, isbn = '', authors = '', edition = '' } = listing;
  return {
    photos: listing.photoKeys.map((key) => ({ key })),
    title,
    courseCodes,
    courseInput: '',
    condition,
    price: String(listing.priceDollars),
    isbn,
    authors,
    edition,
    accessCode: listing.accessCode ?? null,
    notes,
    autofill: { isbn, fields: {} },
  };
}

export function isFormEmpty({ autofill, ...inputValues }: ListingFormValues): boolean {
  return Object.values(inputValues).every((value) => value === null || value.length === 0);
}

export function getPhotoFileNames(photos: FormPhoto[]): string[] {
  return photos.flatMap((photo) => ('fileName' in photo ? [photo.fileName] : []));
}

export function getPhotoId(photo: FormPhoto): string {
  return 'key' in photo ? photo.key : photo.fileName;
}
