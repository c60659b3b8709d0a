import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingTargetStore } from '@/context/PendingTargetContext';
import { useStore } from '@/context/useStore';
import type { SignOutReason } from '@/services/SessionStore';

/** Opens Sign in when the server ended the session, or a link or notification waits for one. */
export function useSignInPrompt(reason?: SignOutReason): void {
  const navigation = useNavigation();
  const { content } = useStore(usePendingTargetStore());

  useEffect(() => {
    if (content !== null || reason === 'expired' || reason === 'suspended') {
      navigation.navigate('SignIn', undefined, { pop: true, merge: true });
    }
  }, [content, navigation, reason]);
}
