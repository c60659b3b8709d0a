import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardDraftButtonProps {
  isDisabled: boolean;
  onDiscard(): void;
}

export function DiscardDraftButton({ isDisabled, onDiscard }: DiscardDraftButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <Button
        variant="danger-ghost"
        size="small"
        icon="trash-outline"
        label="Discard draft"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Discard this draft?"
        message="You’ll lose its photos and details."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
