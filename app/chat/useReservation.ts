import { useAccount } from '@/context/AccountContext';
import { useUpdateListing } from '@/hooks/useListing';
import type { Conversation } from '@/lib/api/types';
import { updateConversation } from '@/services/chat/conversationCache';

/** Lets the seller reserve the listing for this buyer, and undo that. */
export function useReservation({ id, listingId, buyerId }: Conversation) {
  const { queryClient } = useAccount();
  const { mutateAsync, isPending } = useUpdateListing();

  async function updateStatus(status: 'reserved' | 'active'): Promise<void> {
    const isReservedForBuyer = status === 'reserved';
    const reservedForId = isReservedForBuyer ? buyerId : undefined;
    await mutateAsync({ listingId, patch: { status, reservedForId } });
    updateConversation(queryClient, id, (conversation) => ({
      ...conversation,
      listing: { ...conversation.listing, status, isReservedForBuyer },
    }));
  }

  return { updateStatus, isPending };
}
