import { useNavigation } from '@react-navigation/native';
import { Formik, useFormikContext } from 'formik';
import { type RefObject, useRef, useState } from 'react';

import { ListingFields } from '@/app/sell/ListingFields';
import { SubmitFooter } from '@/app/sell/SubmitFooter';
import { UnsavedChangesGuard } from '@/app/sell/UnsavedChangesGuard';
import { useEditPhotoCleanup } from '@/app/sell/useEditPhotoCleanup';
import { useFormPhotos } from '@/app/sell/useFormPhotos';
import { useListingSubmit } from '@/app/sell/useListingSubmit';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useToast } from '@/components/ui/useToast';
import { useUpdateListing } from '@/hooks/useListing';
import { usePhotoUploader } from '@/hooks/usePhotoUploader';
import type { Listing } from '@/lib/api/types';
import { toFormValues } from '@/lib/listingForm';
import { createListingPatch, toListingRequest } from '@/lib/listingRequest';
import { listingSchema } from '@/lib/validation/listing';
import type { PhotoUploader } from '@/services/PhotoUploader';

export function EditListingForm({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { mutateAsync: updateListing } = useUpdateListing();
  const uploader = usePhotoUploader();
  const isSavedRef = useRef(false);
  // Compared with a refetched listing, untouched fields would undo an edit from another phone.
  const [initialListing] = useState(listing);

  const { handleSubmit, error } = useListingSubmit(async (values) => {
    await uploader.sendWithPhotos(values.photos, async (photoKeys) => {
      const patch = createListingPatch(initialListing, toListingRequest(values, photoKeys));
      if (patch !== null) {
        await updateListing({ listingId: listing.id, patch });
        showToast('Changes saved');
      }
    });
    isSavedRef.current = true;
    navigation.goBack();
  });

  return (
    <Formik
      initialValues={toFormValues(initialListing)}
      validationSchema={listingSchema}
      onSubmit={handleSubmit}
    >
      <EditListingContent uploader={uploader} error={error} isSavedRef={isSavedRef} />
    </Formik>
  );
}

interface EditListingContentProps {
  uploader: PhotoUploader;
  error: unknown;
  isSavedRef: RefObject<boolean>;
}

function EditListingContent({ uploader, error, isSavedRef }: EditListingContentProps) {
  const { dirty } = useFormikContext();
  const formPhotos = useFormPhotos();
  const isImporting = formPhotos.importCount > 0;
  useEditPhotoCleanup();

  return (
    <>
      <FormScrollView
        footer={
          <SubmitFooter
            label="Save changes"
            errorTitle="Couldn’t save your changes"
            error={error}
            uploader={uploader}
            isDisabled={isImporting}
          />
        }
      >
        <ListingFields formPhotos={formPhotos} isDraft={false} />
      </FormScrollView>
      <UnsavedChangesGuard hasChanges={dirty || isImporting} isSavedRef={isSavedRef} />
    </>
  );
}
