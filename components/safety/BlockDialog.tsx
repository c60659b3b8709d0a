import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { playHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { useBlockUser } from '@/hooks/useBlocks';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { PublicUser } from '@/lib/api/types';

const BLOCK_EFFECT = 'You won’t see each other’s books or messages. You can undo this in Profile.';

interface BlockDialogProps {
  user: PublicUser;
  isAfterReport: boolean;
  onClose(): void;
  onBlocked(): void;
}

export function BlockDialog({ user, isAfterReport, onClose, onBlocked }: BlockDialogProps) {
  const { showToast } = useToast();
  const { mutateAsync: blockUser, isPending, error } = useBlockUser();

  function handleBlocked() {
    playHaptic('success');
    showToast(`Blocked ${user.displayName}`);
    onClose();
    onBlocked();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={isAfterReport ? 'Report sent' : `Block ${user.displayName}?`}
      message={
        isAfterReport
          ? `A moderator will review it.\n\nBlock ${user.displayName} as well? ${BLOCK_EFFECT}`
          : BLOCK_EFFECT
      }
      confirmLabel="Block"
      cancelLabel={isAfterReport ? 'Not now' : 'Cancel'}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      // The block can unmount this dialog before the reply, which would skip `mutate` callbacks.
      onConfirm={() => blockUser(user.id).then(handleBlocked, () => playHaptic('error'))}
      onCancel={onClose}
    />
  );
}
