import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type RefObject, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** A ref, because a save leaves the screen before the next render. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before Back, the back swipe or Android Back discards the enclosing form. */
export function UnsavedChangesGuard({ hasChanges, isSavedRef }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const { isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else if (!isSubmitting) {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction !== null && (
      <ConfirmDialog
        isOpen
        isDestructive
        title="Discard your changes?"
        message="The listing will stay as it was."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
