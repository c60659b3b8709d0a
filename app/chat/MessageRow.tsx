import { memo } from 'react';
import { View } from 'react-native';

import { DaySeparator } from '@/app/chat/DaySeparator';
import { FailedMessageActions } from '@/app/chat/FailedMessageActions';
import { MeetupCard } from '@/app/chat/MeetupCard';
import { MessageStatus } from '@/app/chat/MessageStatus';
import { TimelineLabel } from '@/app/chat/TimelineLabel';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { TimelineItem } from '@/lib/chat/timeline';

interface MessageRowProps {
  item: TimelineItem;
  otherName: string;
  isClosed: boolean;
}

export const MessageRow = memo(function MessageRow({ item, otherName, isClosed }: MessageRowProps) {
  const styles = useStyles();
  const { author, content, clientId, errorCode } = item;
  const isOwn = author === 'viewer';

  return (
    <View>
      {item.isFirstOfDay && <DaySeparator date={item.createdAt} />}
      {author === 'system' && content.kind === 'text' ? (
        <TimelineLabel text={content.body} isHighlighted />
      ) : (
        <View
          style={[
            styles.bubble,
            isOwn ? styles.outgoing : styles.incoming,
            content.kind === 'meetup' && styles.meetup,
          ]}
        >
          {content.kind === 'text' ? (
            <Text selectable accessibilityLabel={`${isOwn ? 'You' : otherName}: ${content.body}`}>
              {content.body}
            </Text>
          ) : (
            <MeetupCard item={item} meetup={content} otherName={otherName} isClosed={isClosed} />
          )}
          <MessageStatus item={item} />
        </View>
      )}
      {errorCode !== undefined && (
        <FailedMessageActions clientId={clientId} errorCode={errorCode} isClosed={isClosed} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    marginVertical: 3,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.card,
    boxShadow: '0 1px 1px rgba(0, 0, 0, 0.08)',
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.cardBackground,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.outgoingMessageBackground,
  },
  meetup: { width: 300, maxWidth: '88%', gap: 6, paddingTop: spacing.md },
}));
