import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

import type { DraftStatus } from '@/app/sell/SellHeader';
import { useAccount } from '@/context/AccountContext';
import { isFormEmpty, type ListingFormValues } from '@/lib/listingForm';
import { saveDraft } from '@/services/draftStore';

/** Writes every change at once. Without a debounce, nothing is pending when the app is killed. */
export function useDraftAutosave(clientId: string): DraftStatus {
  const { storage } = useAccount();
  const { values } = useFormikContext<ListingFormValues>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    saveDraft(storage, { clientId, values }).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [storage, clientId, values]);

  if (isFormEmpty(values)) {
    return 'empty';
  }
  return hasFailed ? 'failed' : 'saved';
}
