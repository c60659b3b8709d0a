import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/Icon';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDeleteListing, useUpdateListing } from '@/hooks/useListing';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { Listing } from '@/lib/api/types';

interface OwnerAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

type OwnedListing = Pick<Listing, 'id' | 'title' | 'status'>;

interface OwnerActionCallbacks {
  onSold?(): void;
  onDeleted?(): void;
}

interface Confirmation {
  kind: keyof typeof DIALOGS;
  listing: OwnedListing;
  error?: string;
}

const DIALOGS = {
  sell: {
    title: 'Mark as sold?',
    effect: 'will leave Browse, and we’ll tell anyone who messaged you. This is final.',
    confirmLabel: 'Mark sold',
  },
  delete: {
    title: 'Delete this listing?',
    effect: 'and its photos will be deleted. This can’t be undone.',
    confirmLabel: 'Delete listing',
  },
};

export type OwnerActions = ReturnType<typeof useOwnerActions>;

/** Render `<ConfirmDialog {...confirmDialogProps} />` beside the controls of `getActions`. */
export function useOwnerActions({ onSold, onDeleted }: OwnerActionCallbacks = {}) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const update = useUpdateListing();
  const deletion = useDeleteListing();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function reportSuccess(message: string) {
    setConfirmation(null);
    playHaptic('success');
    showToast(message);
  }

  function toggleReserved({ id: listingId, status }: OwnedListing) {
    const isReserving = status === 'active';
    update
      .mutateAsync({ listingId, patch: { status: isReserving ? 'reserved' : 'active' } })
      .then(() => reportSuccess(isReserving ? 'Marked reserved' : 'Available again'))
      .catch(showErrorToast);
  }

  async function runConfirmedAction({ kind, listing }: Confirmation) {
    try {
      if (kind === 'sell') {
        await update.mutateAsync({ listingId: listing.id, patch: { status: 'sold' } });
        reportSuccess('Marked sold');
        onSold?.();
      } else {
        await deletion.mutateAsync(listing.id);
        reportSuccess('Listing deleted');
        onDeleted?.();
      }
    } catch (error) {
      setConfirmation({ kind, listing, error: getErrorMessage(error) });
    }
  }

  function getActions(listing: OwnedListing) {
    return {
      edit: {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditListing', { listingId: listing.id }),
      },
      reserve: {
        label: listing.status === 'reserved' ? 'Mark available' : 'Mark reserved',
        icon: 'bookmark-outline',
        onPress: () => toggleReserved(listing),
      },
      sell: {
        label: 'Mark sold',
        icon: 'checkmark-done',
        onPress: () => setConfirmation({ kind: 'sell', listing }),
      },
      delete: {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setConfirmation({ kind: 'delete', listing }),
      },
    } satisfies Record<string, OwnerAction>;
  }

  const { title, effect, confirmLabel } = DIALOGS[confirmation?.kind ?? 'sell'];
  return {
    getActions,
    isTogglingReserved: update.isPending && confirmation === null,
    confirmDialogProps: {
      isOpen: confirmation !== null,
      title,
      message: `“${confirmation?.listing.title}” ${effect}`,
      confirmLabel,
      isDestructive: confirmation?.kind === 'delete',
      isLoading: update.isPending || deletion.isPending,
      error: confirmation?.error,
      onConfirm: () => confirmation && runConfirmedAction(confirmation),
      onCancel: () => setConfirmation(null),
    },
  };
}
