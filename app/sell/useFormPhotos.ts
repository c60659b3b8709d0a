import { useFormikContext } from 'formik';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/ServicesContext';
import { getCodeMessage } from '@/lib/api/errorMessages';
import {
  type FormPhoto,
  getPhotoFileNames,
  getPhotoId,
  type ListingFormValues,
} from '@/lib/listingForm';
import { MAX_PHOTO_COUNT } from '@/lib/validation/listing';
import { deletePhotoFiles } from '@/services/draftStore';

export type FormPhotos = ReturnType<typeof useFormPhotos>;

// Compares by ID, because Formik clones its initial values.
function omitPhoto(photos: FormPhoto[], photo: FormPhoto): FormPhoto[] {
  return photos.filter((other) => getPhotoId(other) !== getPhotoId(photo));
}

/** Edits the enclosing form's photos, and creates and deletes their files. */
export function useFormPhotos() {
  const { photoFiles } = useServices();
  const { showToast } = useToast();
  const { values, setFormikState } = useFormikContext<ListingFormValues>();
  const [importCount, setImportCount] = useState(0);
  const isMountedRef = useRef(false);
  const freeSlotCount = MAX_PHOTO_COUNT - values.photos.length - importCount;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // `setValues` reads the last render, and would drop a photo imported since.
  function updatePhotos(transform: (photos: FormPhoto[]) => FormPhoto[]) {
    setFormikState((state) => ({
      ...state,
      values: { ...state.values, photos: transform(state.values.photos) },
      errors: { ...state.errors, photos: undefined },
    }));
  }

  async function importPhoto(uri: string) {
    try {
      const fileName = await photoFiles.importPhoto(uri);
      if (isMountedRef.current) {
        updatePhotos((photos) => [...photos, { fileName }]);
      } else {
        await deletePhotoFiles(photoFiles, [fileName]);
      }
    } catch {
      showToast(getCodeMessage('photo_invalid'), { tone: 'error' });
    }
    setImportCount((count) => count - 1);
  }

  /** Keeps the order of `uris`. Some Android pickers ignore the selection limit. */
  async function addPhotos(uris: string[]) {
    const acceptedUris = uris.slice(0, freeSlotCount);
    if (acceptedUris.length < uris.length) {
      showToast(`A listing has room for ${MAX_PHOTO_COUNT} photos`, { tone: 'info' });
    }
    setImportCount((count) => count + acceptedUris.length);
    for (const uri of acceptedUris) {
      await importPhoto(uri);
    }
  }

  function removePhoto(photo: FormPhoto) {
    updatePhotos((photos) => omitPhoto(photos, photo));
    void deletePhotoFiles(photoFiles, getPhotoFileNames([photo]));
  }

  function setCover(photo: FormPhoto) {
    updatePhotos((photos) => [photo, ...omitPhoto(photos, photo)]);
  }

  return { importCount, freeSlotCount, addPhotos, removePhoto, setCover };
}
