import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { deleteEditPhotos } from '@/services/editPhotoStore';

/** At launch, handles the photos of a form that was open when the app was killed. */
export function usePhotoRecovery(): void {
  const { photoPicker, photoFiles } = useServices();
  const { storage } = useAccount();
  const navigation = useNavigation();
  const showError = useErrorToast();

  async function recoverPhotos() {
    const wasEditing = await deleteEditPhotos(storage, photoFiles);
    const recoveredPhotoUris = await photoPicker.takePendingPhotos();
    // A photo picked for an edit shows another book than the draft.
    if (recoveredPhotoUris.length > 0 && !wasEditing) {
      navigation.navigate('Tabs', { screen: 'Sell', params: { recoveredPhotoUris } });
    }
  }

  // A later run would delete the files of an open edit.
  const handleLaunch = useEffectEvent(() => void recoverPhotos().catch(showError));
  useEffect(() => handleLaunch(), []);
}
