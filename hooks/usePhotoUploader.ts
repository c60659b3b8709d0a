import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { PhotoUploader } from '@/services/PhotoUploader';

/** The uploader remembers its photo keys until the component unmounts. */
export function usePhotoUploader(): PhotoUploader {
  const { config, photoFiles } = useServices();
  const { token } = useAccount();
  const sessionStore = useSessionStore();

  const [uploader] = useState(
    () =>
      new PhotoUploader({
        photoFiles,
        apiUrl: config.apiUrl,
        token,
        onError: (error) => sessionStore.reportError(error, token),
      }),
  );
  return uploader;
}
