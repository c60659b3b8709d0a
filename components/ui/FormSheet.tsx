import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';

interface FormControls {
  setHasUnsavedText(hasUnsavedText: boolean): void;
  requestClose(): void;
}

interface FormSheetProps {
  title: string;
  discardTitle: string;
  onClose(): void;
  children(controls: FormControls): ReactNode;
}

/** A sheet that is open while mounted, and asks before closing would lose typed text. */
export function FormSheet({ title, discardTitle, onClose, children }: FormSheetProps) {
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <Sheet isOpen title={title} canSwipeToClose={!hasUnsavedText} onClose={requestClose}>
      {children({ setHasUnsavedText, requestClose })}
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title={discardTitle}
        message="What you wrote will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
