import { format } from 'date-fns/format';
import { View } from 'react-native';

import { MeetupResponseButtons } from '@/app/chat/MeetupResponseButtons';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Schemas } from '@/lib/api/types';
import { formatMeetupTime } from '@/lib/chat/chatFormat';
import type { TimelineItem } from '@/lib/chat/timeline';

type CardState = Schemas['MeetupState'] | 'expired';

const STATE_HEADINGS: Record<CardState, { label: string; icon?: IconName }> = {
  proposed: { label: 'Meetup suggested' },
  accepted: { label: 'Meetup accepted', icon: 'checkmark-circle' },
  declined: { label: 'Meetup declined', icon: 'close-circle' },
  superseded: { label: 'Replaced by a newer one', icon: 'swap-horizontal' },
  expired: { label: 'Time has passed', icon: 'time' },
};

interface MeetupCardProps {
  item: TimelineItem;
  meetup: { meetupSpot: string; meetupAt: string };
  otherName: string;
  isClosed: boolean;
}

export function MeetupCard({ item, meetup, otherName, isClosed }: MeetupCardProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { author, messageId, meetupState = 'proposed' } = item;
  const nowMs = useCurrentTime();
  const hasExpired = meetupState === 'proposed' && Date.parse(meetup.meetupAt) <= nowMs;
  const state = hasExpired ? 'expired' : meetupState;
  const { label, icon } = STATE_HEADINGS[state];
  const isAccepted = state === 'accepted';
  const isVoid = state !== 'proposed' && !isAccepted;
  const isOpen = state === 'proposed' && messageId !== undefined && !isClosed;
  const dateColor = isAccepted ? 'onPrimary' : 'onTint';

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View
          aria-hidden
          style={[
            styles.date,
            author === 'viewer' && styles.ownDate,
            isAccepted && styles.accepted,
            isTextLarge && styles.hidden,
          ]}
        >
          <Text variant="badge" color={dateColor}>
            {format(meetup.meetupAt, 'MMM').toUpperCase()}
          </Text>
          <Text variant="heading" color={dateColor} style={styles.dayNumber}>
            {format(meetup.meetupAt, 'd')}
          </Text>
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            {icon && <Icon name={icon} size={14} color="textSecondary" />}
            <Text variant="caption" weight="semibold" color="textSecondary" style={styles.texts}>
              {label}
            </Text>
          </View>
          <Text selectable weight="bold" color={isVoid ? 'textSecondary' : 'text'}>
            {meetup.meetupSpot}
          </Text>
          <Text variant="footnote" color="textSecondary" style={isVoid && styles.struck}>
            {formatMeetupTime(meetup.meetupAt, nowMs)}
          </Text>
        </View>
      </View>
      {isOpen && author === 'other' && <MeetupResponseButtons messageId={messageId} />}
      {isOpen && author === 'viewer' && (
        <Text variant="footnote" color="textSecondary">
          Waiting for {otherName} to answer
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    minWidth: 48,
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
  ownDate: { backgroundColor: colors.cardBackground },
  accepted: { backgroundColor: colors.primary },
  hidden: { display: 'none' },
  dayNumber: { marginTop: -2 },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
}));
