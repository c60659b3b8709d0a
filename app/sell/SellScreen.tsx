import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { useEffect, useState } from 'react';

import { ListingFormSkeleton } from '@/app/sell/ListingFormSkeleton';
import { SellForm } from '@/app/sell/SellForm';
import { SellHeader } from '@/app/sell/SellHeader';
import { useListingSubmit } from '@/app/sell/useListingSubmit';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import { usePublishDraft } from '@/hooks/usePublishDraft';
import { listingSchema } from '@/lib/validation/listing';
import { createDraft, deleteDraft, type Draft, readDraft } from '@/services/draftStore';

export function SellScreen() {
  const { storage } = useAccount();
  const { photoFiles } = useServices();
  const showError = useErrorToast();
  const [draft, setDraft] = useState<Draft | null>(null);

  useEffect(() => {
    void readDraft(storage)
      .catch(showError)
      .then((storedDraft) => setDraft(storedDraft ?? createDraft()));
  }, [storage, showError]);

  async function resetDraft() {
    await deleteDraft(storage, photoFiles).catch(showError);
    setDraft(createDraft());
  }

  return (
    <Screen>
      {draft === null ? (
        <>
          <SellHeader draftStatus="empty" />
          <ListingFormSkeleton />
        </>
      ) : (
        <DraftEditor key={draft.clientId} draft={draft} onReset={resetDraft} />
      )}
    </Screen>
  );
}

function DraftEditor({ draft, onReset }: { draft: Draft; onReset(): Promise<void> }) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  const { clientId, uploader, publishDraft } = usePublishDraft(draft.clientId);

  const { handleSubmit, error } = useListingSubmit(async (values) => {
    const listing = await publishDraft(values);
    await onReset();
    navigation.navigate('Listing', { listingId: listing.id, isJustPublished: true });
    promptForNotifications('publish');
  });

  return (
    <Formik initialValues={draft.values} validationSchema={listingSchema} onSubmit={handleSubmit}>
      <SellForm clientId={clientId} uploader={uploader} error={error} onDiscard={onReset} />
    </Formik>
  );
}
