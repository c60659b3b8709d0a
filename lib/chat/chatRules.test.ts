import { buildMessage, VIEWER } from '@/dev/testing/builders';
import { formatDay, formatLastMessageTime } from '@/lib/chat/chatFormat';
import { getContiguousSequence } from '@/lib/chat/conversation';
import { getDefaultMeetupTime } from '@/lib/chat/meetupTime';
import { buildTimeline } from '@/lib/chat/timeline';
import { isValidMessageBody } from '@/lib/validation/message';
import cases from '@/lib/validation-cases.json';

const NOW = new Date(2027, 0, 13, 9, 41);
const conversationId = 'conversation';

it.each(cases.messageBody)(
  'validates $repeatCount times $input as $isValid',
  ({ input, repeatCount, isValid }) => {
    expect(isValidMessageBody(input.repeat(repeatCount))).toBe(isValid);
  },
);

it.each([
  [new Date(2027, 0, 13, 8, 2), 'Today', '8:02 AM'],
  [new Date(2027, 0, 12, 23, 59), 'Yesterday', 'Yesterday'],
  [new Date(2027, 0, 7), 'Thursday', 'Thu'],
  [new Date(2027, 0, 6), 'Wed, Jan 6', 'Jan 6'],
  [new Date(2026, 11, 1), 'Dec 1, 2026', 'Dec 1'],
])('formats %s as the day "%s" and the list time "%s"', (date, day, listTime) => {
  expect(formatDay(date, NOW)).toBe(day);
  expect(formatLastMessageTime(date, NOW)).toBe(listTime);
});

it.each([
  [NOW, new Date(2027, 0, 13, 11, 0)],
  [new Date(2027, 0, 13, 2, 0), new Date(2027, 0, 13, 12, 0)],
  [new Date(2027, 0, 13, 20, 0), new Date(2027, 0, 14, 12, 0)],
  [new Date(2027, 0, 13, 23, 30), new Date(2027, 0, 14, 12, 0)],
])('at %s suggests a meetup at %s', (now, expected) => {
  expect(getDefaultMeetupTime(now)).toEqual(expected);
});

it('ends the contiguous sequence below a gap', () => {
  const messages = [9, 8, 5, 4].map((sequence) => buildMessage({ conversationId, sequence }));

  expect(getContiguousSequence(messages)).toBe(5);
});

describe('buildTimeline', () => {
  const source = {
    userId: VIEWER.id,
    queuedMessages: [],
    otherLastReadSequence: 0,
    isSending: true,
  };

  it('shows a stored message once while its ack is missing', () => {
    const stored = buildMessage({ conversationId, sequence: 1, senderId: VIEWER.id });
    const content = { kind: 'text', body: stored.body } as const;

    const items = buildTimeline({
      ...source,
      messages: [stored],
      queuedMessages: [{ ...stored, content }],
    });

    expect(items).toMatchObject([{ messageId: stored.id, status: 'sent' }]);
  });

  it('marks the first message of each day', () => {
    const messages = [13, 13, 12].map((day, index) =>
      buildMessage({
        conversationId,
        sequence: 3 - index,
        createdAt: new Date(2027, 0, day, 12 - index).toISOString(),
      }),
    );

    const items = buildTimeline({ ...source, messages });

    expect(items.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
  });
});
