import { TimelineLabel } from '@/app/chat/TimelineLabel';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDay } from '@/lib/chat/chatFormat';

export function DaySeparator({ date }: { date: string }) {
  return <TimelineLabel text={formatDay(date, useCurrentTime())} />;
}
