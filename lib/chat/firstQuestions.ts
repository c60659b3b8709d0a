import type { Conversation } from '@/lib/api/types';
import type { TimelineItem } from '@/lib/chat/timeline';
import { isOpenStatus } from '@/lib/listingFormat';

export const FIRST_QUESTIONS = [
  'Which edition is it?',
  'Any highlighting or notes?',
  'Is the access code unused?',
];

const MAX_MESSAGE_COUNT = 6;

/** The questions that the buyer has not asked, while the conversation is still at its start. */
export function getUnaskedQuestions(
  { buyerId, listing, acceptedMeetup, lastSequence }: Conversation,
  userId: string,
  items: TimelineItem[],
): string[] {
  const isDeciding =
    buyerId === userId && isOpenStatus(listing.status) && acceptedMeetup === undefined;
  if (!isDeciding || lastSequence > MAX_MESSAGE_COUNT) {
    return [];
  }
  return FIRST_QUESTIONS.filter((question) =>
    items.every(({ content }) => content.kind !== 'text' || content.body !== question),
  );
}
