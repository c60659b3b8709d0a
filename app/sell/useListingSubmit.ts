import type { FormikHelpers } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import type { ListingFormValues } from '@/lib/listingForm';
import { getFormErrors } from '@/lib/listingRequest';

/** Wraps `saveListing` as Formik's `onSubmit`. `error` is a failure that belongs to no field. */
export function useListingSubmit(saveListing: (values: ListingFormValues) => Promise<void>) {
  const [error, setError] = useState<unknown>(null);
  const submissionRef = useRef<Promise<void> | null>(null);

  async function runSubmission(values: ListingFormValues, form: FormikHelpers<ListingFormValues>) {
    Keyboard.dismiss();
    setError(null);
    try {
      await saveListing(values);
      playHaptic('success');
    } catch (caughtError) {
      playHaptic('error');
      const formErrors = getFormErrors(caughtError);
      if (formErrors === null) {
        setError(caughtError);
      } else {
        form.setErrors(formErrors);
      }
    }
  }

  // A second tap can arrive before the render that disables the button.
  function handleSubmit(values: ListingFormValues, form: FormikHelpers<ListingFormValues>) {
    submissionRef.current ??= runSubmission(values, form).finally(() => {
      submissionRef.current = null;
    });
    return submissionRef.current;
  }

  return { handleSubmit, error };
}
