import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useUnsentMessageCount } from '@/hooks/useUnsentMessageCount';
import { formatCount } from '@/lib/listingFormat';
import { deleteDraft, hasDraft } from '@/services/draftStore';

/** Render `<ConfirmDialog {...confirmDialogProps} />`; it opens only when work would be lost. */
export function useSignOut() {
  const { storage } = useAccount();
  const eraseAccountData = useEraseAccountData();
  const unsentMessageCount = useUnsentMessageCount();
  const [unsavedWork, setUnsavedWork] = useState<string[]>([]);
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => eraseAccountData('requested'),
    onSettled: () => setUnsavedWork([]),
    onError: useErrorToast(),
  });

  async function requestSignOut() {
    const descriptions = [
      ...((await hasDraft(storage)) ? ['your draft listing'] : []),
      ...(unsentMessageCount > 0 ? [formatCount(unsentMessageCount, 'unsent message')] : []),
    ];
    setUnsavedWork(descriptions);
    if (descriptions.length === 0) {
      signOut();
    }
  }

  return {
    requestSignOut,
    isSigningOut: isPending,
    confirmDialogProps: {
      isOpen: unsavedWork.length > 0,
      title: 'Sign out?',
      message: `Signing out deletes ${unsavedWork.join(' and ')} from this phone.`,
      confirmLabel: 'Sign out',
      isDestructive: true,
      isLoading: isPending,
      onConfirm: () => signOut(),
      onCancel: () => setUnsavedWork([]),
    },
  };
}

export function useDeleteAccount() {
  const { api } = useAccount();
  const sessionStore = useSessionStore();
  const eraseAccountData = useEraseAccountData();

  return useMutation({
    // The server closes the socket before it replies, which would pass for an expired session.
    mutationFn: () =>
      sessionStore.deferSessionEnd(async () => {
        await api.DELETE('/me');
        await eraseAccountData('deleted');
      }),
  });
}

/** A failure to clear files or notifications must not keep the account signed in. */
function useEraseAccountData() {
  const account = useAccount();
  const sessionStore = useSessionStore();
  const { photoFiles, pushClient } = useServices();

  return async (reason: 'requested' | 'deleted') => {
    await Promise.allSettled([deleteDraft(account.storage, photoFiles)]);
    await sessionStore.signOut(account, reason);
    await Promise.allSettled([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      pushClient.dismissNotifications(),
      pushClient.setBadgeCount(0),
    ]);
  };
}
