import { useState } from 'react';

import { ReportForm, type ReportTarget } from '@/components/safety/ReportForm';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';

interface ReportSheetProps {
  target: ReportTarget;
  userName: string;
  onClose(): void;
  onReported(): void;
}

export function ReportSheet({ target, userName, onClose, onReported }: ReportSheetProps) {
  const [hasText, setHasText] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasText ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <Sheet
      isOpen
      title={target.targetType === 'listing' ? 'Report listing' : `Report ${userName}`}
      canSwipeToClose={!hasText}
      onClose={requestClose}
    >
      <ReportForm
        target={target}
        onChangeText={(text) => setHasText(text.trim() !== '')}
        onCancel={requestClose}
        onReported={onReported}
      />
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard this report?"
        message="What you wrote won’t be sent."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
