import { useFormikContext } from 'formik';
import { useEffect } from 'react';

import { useBook } from '@/hooks/useBook';
import { applyBook } from '@/lib/bookAutofill';
import type { ListingFormValues } from '@/lib/listingForm';
import { parseIsbn } from '@/lib/validation/isbn';

export interface LookupFeedback {
  message: string;
  icon: 'checkmark-circle' | 'information-circle' | 'cloud-offline-outline' | 'search';
}

function getFeedback({ data, isPaused, isError }: ReturnType<typeof useBook>): LookupFeedback {
  if (data) {
    return { icon: 'checkmark-circle', message: `Found “${data.title}”. Check the details.` };
  }
  if (data === null) {
    return {
      icon: 'information-circle',
      message: 'ISBN added. This book is new to Dogear, so type in its details.',
    };
  }
  if (isPaused) {
    return {
      icon: 'cloud-offline-outline',
      message: 'ISBN added. We’ll look it up when you’re back online.',
    };
  }
  if (isError) {
    return {
      icon: 'information-circle',
      message: 'ISBN added, but we couldn’t look it up. Type in the details.',
    };
  }
  return { icon: 'search', message: 'Looking up this book…' };
}

/** Looks up the enclosing form's ISBN, and fills the form once for each new ISBN. */
export function useBookLookup() {
  const { values, initialValues, isSubmitting, setFormikState } =
    useFormikContext<ListingFormValues>();
  const isbn = parseIsbn(values.isbn);
  const query = useBook(isbn);
  const book = query.data;
  const needsAutofill = isbn !== values.autofill.isbn && !isSubmitting;

  useEffect(() => {
    if (needsAutofill && isbn !== null && book !== undefined) {
      // `setValues` reads the last render, and would drop a photo imported since.
      setFormikState((state) => {
        const nextValues = applyBook(state.values, isbn, book);
        const errors = Object.entries(state.errors).filter(
          ([name]) => book === null || !(name in nextValues.autofill.fields),
        );
        return { ...state, values: nextValues, errors: Object.fromEntries(errors) };
      });
    }
  }, [needsAutofill, isbn, book, setFormikState]);

  const isNewIsbn = isbn !== null && isbn !== initialValues.autofill.isbn;
  return { priceGuide: book?.priceGuide, feedback: isNewIsbn ? getFeedback(query) : null };
}
