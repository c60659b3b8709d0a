import { useCountdown } from '@/app/auth/useCountdown';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { type LinkRequest, useRequestLink } from '@/hooks/useAuthRequests';
import { useErrorToast } from '@/hooks/useErrorToast';
import { hasErrorCode } from '@/lib/api/ApiError';

const COOLDOWN_SECONDS = 60;

interface ResendButtonProps {
  request: LinkRequest;
  /** Starts in the cooldown of a mail that was sent just before. */
  isJustSent?: boolean;
  variant?: 'primary' | 'outline';
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendButton({ request, isJustSent, variant = 'outline' }: ResendButtonProps) {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const requestLink = useRequestLink();
  const { remainingSeconds, startCountdown } = useCountdown(isJustSent ? COOLDOWN_SECONDS : 0);

  function resendLink() {
    requestLink.mutate(request, {
      onSuccess() {
        startCountdown(COOLDOWN_SECONDS);
        showToast('Check your inbox for a new link.');
      },
      onError(error) {
        if (hasErrorCode(error, 'rate')) {
          startCountdown(error.retryAfterSeconds ?? COOLDOWN_SECONDS);
          showToast('We sent a link recently. Check your inbox.', { tone: 'info' });
        } else {
          showErrorToast(error);
        }
      },
    });
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${formatDuration(remainingSeconds)}` : 'Resend link'}
      variant={variant}
      isDisabled={remainingSeconds > 0}
      isLoading={requestLink.isPending}
      onPress={resendLink}
    />
  );
}
