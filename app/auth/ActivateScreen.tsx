import { useEffect, useEffectEvent } from 'react';

import { AuthStatusLayout } from '@/app/auth/AuthStatusLayout';
import { isTokenError, RefusedLink } from '@/app/auth/RefusedLink';
import { useOpenSignIn } from '@/app/auth/useOpenSignIn';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { useSessionState } from '@/context/SessionContext';
import { useActivateAccount } from '@/hooks/useAuthRequests';
import { getErrorMessage } from '@/lib/api/errorMessages';

export function ActivateScreen({ navigation, route }: ScreenProps<'Activate'>) {
  const { token } = route.params;
  const isSignedIn = useSessionState().status === 'signedIn';
  const openSignIn = useOpenSignIn();
  const { mutate, data, error } = useActivateAccount();

  function activateAccount() {
    mutate(token, {
      onSuccess({ email }) {
        playHaptic('success');
        if (!isSignedIn) {
          openSignIn({ email, completedStep: 'activation' });
        }
      },
    });
  }

  const handleMount = useEffectEvent(activateAccount);
  useEffect(() => handleMount(), []);

  if (isTokenError(error)) {
    return <RefusedLink error={error} token={token} />;
  }
  if (error !== null) {
    return (
      <AuthStatusLayout
        icon="cloud-offline-outline"
        title="Couldn’t activate your account"
        message={getErrorMessage(error)}
      >
        <Button label="Retry" icon="refresh" onPress={activateAccount} />
      </AuthStatusLayout>
    );
  }
  if (data !== undefined && isSignedIn) {
    return (
      <AuthStatusLayout
        icon="checkmark-circle-outline"
        title="Account activated"
        message={`${data.email} is ready. To use it on this phone, sign out in Profile first.`}
      >
        <Button label="Done" onPress={navigation.goBack} />
      </AuthStatusLayout>
    );
  }
  return (
    <AuthStatusLayout
      icon="mail-open-outline"
      title="Activating your account"
      message="This takes just a moment."
    />
  );
}
