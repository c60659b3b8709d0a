import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingTargetStore } from '@/context/PendingTargetContext';
import { useStore } from '@/context/useStore';
import type { SignedOutState } from '@/services/SessionStore';

/** Opens Sign in when the server ended the session, or a link or notification waits for one. */
export function useSignInPrompt({ reason, email }: SignedOutState): void {
  const navigation = useNavigation();
  const { content } = useStore(usePendingTargetStore());

  useEffect(() => {
    if (reason === 'passwordReset') {
      navigation.navigate('SignIn', { email, completedStep: reason }, { pop: true });
    } else if (content !== null || reason === 'expired' || reason === 'suspended') {
      navigation.navigate('SignIn', undefined, { pop: true, merge: true });
    }
  }, [content, email, navigation, reason]);
}
