import { ReportForm, type ReportTarget } from '@/components/safety/ReportForm';
import { FormSheet } from '@/components/ui/FormSheet';

interface ReportSheetProps {
  target: ReportTarget;
  userName: string;
  onClose(): void;
  onReported(): void;
}

export function ReportSheet({ target, userName, onClose, onReported }: ReportSheetProps) {
  return (
    <FormSheet
      title={target.targetType === 'listing' ? 'Report listing' : `Report ${userName}`}
      discardTitle="Discard this report?"
      onClose={onClose}
    >
      {({ setHasUnsavedText, requestClose }) => (
        <ReportForm
          target={target}
          onChangeText={(text) => setHasUnsavedText(text.trim() !== '')}
          onCancel={requestClose}
          onReported={onReported}
        />
      )}
    </FormSheet>
  );
}
