import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { Conversation } from '@/lib/api/types';
import type { QueuedMessage } from '@/lib/chat/queuedMessage';
import { toSingleLine } from '@/lib/validation/text';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

type DateInput = Date | string | number;

export function formatTime(date: DateInput): string {
  return format(date, 'h:mm a');
}

/** "Today", a weekday within the past week, otherwise the date. */
export function formatDay(date: DateInput, now: DateInput): string {
  const dayOffset = differenceInCalendarDays(date, now);
  const isPastWeek = dayOffset < 0 && dayOffset > -7;
  const isThisYear = new Date(date).getFullYear() === new Date(now).getFullYear();
  const datePattern = isThisYear ? 'EEE, MMM d' : 'MMM d, yyyy';
  return RELATIVE_DAY_LABELS[dayOffset] ?? format(date, isPastWeek ? 'EEEE' : datePattern);
}

export function formatMeetupTime(date: DateInput, now: DateInput): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}

/** The short form for a row of the Messages list. */
export function formatLastMessageTime(date: DateInput, now: DateInput): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return formatTime(date);
  }
  return dayCount === 1 ? 'Yesterday' : format(date, dayCount < 7 ? 'EEE' : 'MMM d');
}

export function formatPreview(conversation: Conversation, userId: string): string {
  if (conversation.lastSequence === 0) {
    return 'No messages yet';
  }
  const prefix = conversation.lastMessageSenderId === userId ? 'You: ' : '';
  return prefix + toSingleLine(conversation.lastMessagePreview);
}

export function formatQueuedPreview({ content, errorCode }: QueuedMessage): string {
  const text = content.kind === 'text' ? toSingleLine(content.body) : 'Meetup suggestion';
  return `${errorCode === undefined ? 'Pending' : 'Not sent'}: ${text}`;
}
