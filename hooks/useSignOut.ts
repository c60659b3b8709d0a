import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useSessionStore } from '@/context/SessionContext';
import { useUnsentMessageCount } from '@/hooks/useUnsentMessageCount';
import { formatCount } from '@/lib/listingFormat';
import { hasDraft } from '@/services/draftStore';

/** Render `<ConfirmDialog {...confirmDialogProps} />`; it opens only when work would be lost. */
export function useSignOut() {
  const account = useAccount();
  const sessionStore = useSessionStore();
  const unsentMessageCount = useUnsentMessageCount();
  const [unsavedWork, setUnsavedWork] = useState<string[]>([]);
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => sessionStore.signOut(account),
  });

  async function requestSignOut() {
    // An unreadable draft must not prevent the sign-out.
    const isDraftStored = await hasDraft(account.storage).catch(() => false);
    const descriptions = [
      ...(isDraftStored ? ['your draft listing'] : []),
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
  const account = useAccount();
  const sessionStore = useSessionStore();
  return useMutation({ mutationFn: () => sessionStore.deleteAccount(account) });
}
