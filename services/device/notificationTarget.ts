import type { NotificationTarget } from './types';

/**
 * Reads the target from a push's custom data. expo-notifications presents the iOS payload's `body`
 * object and the flat Android `data` in this same shape.
 */
export function parseNotificationTarget(
  data: Record<string, unknown> | null | undefined,
): NotificationTarget | null {
  const { conversationId, listingId } = data ?? {};
  if (typeof conversationId === 'string' && conversationId) return { conversationId };
  if (typeof listingId === 'string' && listingId) return { listingId };
  return null;
}

export function getTargetId(target: NotificationTarget): string {
  return 'conversationId' in target ? target.conversationId : target.listingId;
}
