import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import type { TabParamList } from '@/app/navigation/routes';
import { DiscardDraftButton } from '@/app/sell/DiscardDraftButton';
import { ListingFields } from '@/app/sell/ListingFields';
import { SellHeader } from '@/app/sell/SellHeader';
import { SubmitFooter } from '@/app/sell/SubmitFooter';
import { useDraftAutosave } from '@/app/sell/useDraftAutosave';
import { useFormPhotos } from '@/app/sell/useFormPhotos';
import { OfflineBanner } from '@/components/OfflineBanner';
import { FormScrollView } from '@/components/ui/FormScrollView';
import type { PhotoUploader } from '@/services/PhotoUploader';

type SellTabProps = BottomTabScreenProps<TabParamList, 'Sell'>;

interface SellFormProps {
  clientId: string;
  uploader: PhotoUploader;
  error: unknown;
  onDiscard(): void;
}

export function SellForm({ clientId, uploader, error, onDiscard }: SellFormProps) {
  const { isSubmitting } = useFormikContext();
  const draftStatus = useDraftAutosave(clientId);
  const formPhotos = useFormPhotos();
  useRecoveredPhotos(formPhotos.addPhotos);

  return (
    <>
      <SellHeader draftStatus={draftStatus} />
      <OfflineBanner message="Offline – your book waits as a draft" />
      <FormScrollView
        footer={
          <SubmitFooter
            label="Publish"
            errorTitle={draftStatus === 'saved' ? 'Not published, draft saved' : 'Not published'}
            error={error}
            uploader={uploader}
            isDisabled={formPhotos.importCount > 0}
          />
        }
      >
        <ListingFields formPhotos={formPhotos} isDraft />
        {draftStatus !== 'empty' && (
          <DiscardDraftButton isDisabled={isSubmitting} onDiscard={onDiscard} />
        )}
      </FormScrollView>
    </>
  );
}

function useRecoveredPhotos(addPhotos: (uris: string[]) => void): void {
  const navigation = useNavigation<SellTabProps['navigation']>();
  const recoveredUris = useRoute<SellTabProps['route']>().params?.recoveredPhotoUris;
  const addRecoveredPhotos = useEffectEvent(addPhotos);

  useEffect(() => {
    if (recoveredUris !== undefined) {
      navigation.setParams({ recoveredPhotoUris: undefined });
      addRecoveredPhotos(recoveredUris);
    }
  }, [navigation, recoveredUris]);
}
