import { useField } from 'formik';

import type { ListingFormValues } from '@/lib/listingForm';

/** The error of a field that the seller has left or submitted. */
export function useFieldError(name: keyof ListingFormValues): string | undefined {
  const [, { touched, error }] = useField(name);
  return touched ? error : undefined;
}
