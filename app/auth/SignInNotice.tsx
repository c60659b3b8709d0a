import type { CompletedAuthStep } from '@/app/navigation/routes';
import { Notice } from '@/components/ui/Notice';
import { usePendingTargetStore } from '@/context/PendingTargetContext';
import { useSessionState } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { getCodeMessage } from '@/lib/api/errorMessages';

const COMPLETED_STEP_TEXTS: Record<CompletedAuthStep, { title: string; message: string }> = {
  activation: { title: 'Account activated', message: 'Enter your password to get started.' },
  passwordReset: { title: 'Password changed', message: 'Sign in with your new password.' },
};

interface SignInNoticeProps {
  completedStep?: CompletedAuthStep;
  /** True when the last sign-in attempt was refused with `account_suspended`. */
  isSuspended: boolean;
}

/** Says why Sign in is showing, if the user did not open it. */
export function SignInNotice({ completedStep, isSuspended }: SignInNoticeProps) {
  const session = useSessionState();
  const { content } = useStore(usePendingTargetStore());
  const reason = session.status === 'signedOut' ? session.reason : undefined;

  if (isSuspended) {
    return <SuspensionNotice />;
  }
  if (completedStep !== undefined) {
    return <Notice icon="checkmark-circle" {...COMPLETED_STEP_TEXTS[completedStep]} />;
  }
  if (reason === 'suspended') {
    return <SuspensionNotice />;
  }
  if (content !== null) {
    return 'conversationId' in content ? (
      <Notice icon="chatbubble" message="Sign in to open your conversation." />
    ) : (
      <Notice icon="book" message="Sign in to see this book." />
    );
  }
  return reason === 'expired' ? <Notice message={getCodeMessage('unauthorized')} /> : null;
}

function SuspensionNotice() {
  const { supportEmail, contactSupport } = useLegalLinks();
  return (
    <Notice
      tone="error"
      title="Account suspended"
      message={`A moderator suspended your account. If this is a mistake, write to ${supportEmail ?? 'support'}.`}
      action={{ label: 'Contact support', onPress: contactSupport }}
    />
  );
}
