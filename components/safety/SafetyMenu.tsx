import { useState } from 'react';

import { BlockDialog } from '@/components/safety/BlockDialog';
import type { ReportTarget } from '@/components/safety/ReportForm';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { PublicUser } from '@/lib/api/types';

type Step = { name: 'report'; target: ReportTarget } | { name: 'block'; isAfterReport: boolean };

interface SafetyMenuProps {
  isOpen: boolean;
  /** Closes the menu only. Keep the component mounted: the chosen step opens afterwards. */
  onClose(): void;
  user: PublicUser;
  /** A listing of `user`; adds "Report listing". */
  listingId?: string;
  /** Called once `user` is blocked and removed from the caches. */
  onBlocked(): void;
}

export function SafetyMenu({ isOpen, onClose, user, listingId, onBlocked }: SafetyMenuProps) {
  const [step, setStep] = useState<Step | null>(null);
  const closeStep = () => setStep(null);

  const actions: SheetAction[] = [
    {
      icon: 'person-outline',
      label: `Report ${user.displayName}`,
      onPress: () => setStep({ name: 'report', target: { targetType: 'user', targetId: user.id } }),
    },
    {
      icon: 'ban-outline',
      label: `Block ${user.displayName}`,
      isDestructive: true,
      onPress: () => setStep({ name: 'block', isAfterReport: false }),
    },
  ];
  if (listingId !== undefined) {
    actions.unshift({
      icon: 'flag-outline',
      label: 'Report listing',
      onPress: () =>
        setStep({ name: 'report', target: { targetType: 'listing', targetId: listingId } }),
    });
  }

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title="Report or block" actions={actions} />
      {step?.name === 'report' && (
        <ReportSheet
          target={step.target}
          userName={user.displayName}
          onClose={closeStep}
          onReported={() => setStep({ name: 'block', isAfterReport: true })}
        />
      )}
      {step?.name === 'block' && (
        <BlockDialog
          user={user}
          isAfterReport={step.isAfterReport}
          onClose={closeStep}
          onBlocked={onBlocked}
        />
      )}
    </>
  );
}
