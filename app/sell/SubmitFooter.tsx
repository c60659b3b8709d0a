import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SubmitError } from '@/components/ui/SubmitError';
import { useStore } from '@/context/useStore';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { PhotoUploader } from '@/services/PhotoUploader';

interface SubmitFooterProps {
  label: string;
  /** Heads `error`, and says what became of the seller's input. */
  errorTitle: string;
  error: unknown;
  uploader: PhotoUploader;
  isDisabled: boolean;
}

export function SubmitFooter({
  label,
  errorTitle,
  error,
  uploader,
  isDisabled,
}: SubmitFooterProps) {
  const navigation = useNavigation();
  const { isSubmitting, submitForm } = useFormikContext();
  const progress = useStore(uploader);
  const isAtLimit = hasErrorCode(error, 'listing_limit');
  const idleLabel = error === null || isAtLimit ? label : 'Retry';

  return (
    <>
      {error !== null && (
        <SubmitError
          title={errorTitle}
          message={getErrorMessage(error)}
          action={
            isAtLimit
              ? { label: 'My listings', onPress: () => navigation.navigate('MyListings') }
              : undefined
          }
        />
      )}
      {progress && <ProgressBar label="Uploading photos" fraction={progress.fraction} />}
      <Button
        label={
          progress ? `Uploading photo ${progress.photoNumber} of ${progress.photoCount}` : idleLabel
        }
        isLoading={isSubmitting}
        isDisabled={isDisabled}
        onPress={() => void submitForm()}
      />
    </>
  );
}
