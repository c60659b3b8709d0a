import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface ErrorStateProps {
  onRetry(): void;
  title?: string;
  message?: string;
  icon?: IconName;
  isRetrying?: boolean;
}

export function ErrorState({
  onRetry,
  title = 'Something went wrong',
  message = 'Check your connection and try again.',
  icon = 'cloud-offline-outline',
  isRetrying,
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
