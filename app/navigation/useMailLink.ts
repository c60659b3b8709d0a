import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingTargetStore } from '@/context/PendingTargetContext';
import { useStore } from '@/context/useStore';

/** Opens the screen of an activation or password reset link. */
export function useMailLink(): void {
  const navigation = useNavigation();
  const targetStore = usePendingTargetStore();
  const { mailLink } = useStore(targetStore);

  useEffect(() => {
    if (mailLink === null) {
      return;
    }
    targetStore.clearMailLink();
    navigation.dispatch(
      'activationToken' in mailLink
        ? StackActions.push('Activate', { token: mailLink.activationToken })
        : StackActions.push('ResetPassword', { token: mailLink.resetToken }),
    );
  }, [mailLink, navigation, targetStore]);
}
