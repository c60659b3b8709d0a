import { useReservation } from '@/app/chat/useReservation';
import { Chip } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { Conversation } from '@/lib/api/types';

export function ReserveChip({ conversation }: { conversation: Conversation }) {
  const { updateStatus, isPending } = useReservation(conversation);
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const name = conversation.otherUser.displayName;

  function confirmReservation() {
    playHaptic('success');
    showToast(`Reserved for ${name}`, {
      action: { label: 'Undo', onPress: () => updateStatus('active').catch(showErrorToast) },
    });
  }

  return (
    <Chip
      icon="bookmark-outline"
      label={`Reserve for ${name}`}
      isDisabled={isPending}
      onPress={() => updateStatus('reserved').then(confirmReservation, showErrorToast)}
    />
  );
}
