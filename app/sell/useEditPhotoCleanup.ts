import { useFormikContext } from 'formik';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { getPhotoFileNames, type ListingFormValues } from '@/lib/listingForm';
import { deleteEditPhotos, recordEditPhotos } from '@/services/editPhotoStore';

/** Deletes the enclosing form's photo files when it unmounts, whether or not it was saved. */
export function useEditPhotoCleanup(): void {
  const { storage } = useAccount();
  const { photoFiles } = useServices();
  const { photos } = useFormikContext<ListingFormValues>().values;
  const showError = useErrorToast();

  useEffect(() => {
    recordEditPhotos(storage, getPhotoFileNames(photos)).catch(showError);
  }, [storage, photos, showError]);

  useEffect(
    () => () => void deleteEditPhotos(storage, photoFiles).catch(showError),
    [storage, photoFiles, showError],
  );
}
