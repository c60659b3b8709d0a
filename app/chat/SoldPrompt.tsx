import { View } from 'react-native';

import { useSoldPromptDismissal } from '@/app/chat/useSoldPromptDismissal';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOwnerActions } from '@/hooks/useOwnerActions';
import type { Conversation } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';
import { updateConversation } from '@/services/chat/conversationCache';

/** Asks the seller, once the accepted meetup's time has passed, whether the book sold. */
export function SoldPrompt({ conversation }: { conversation: Conversation }) {
  const { userId } = useAccount();
  const { sellerId, listing, acceptedMeetup } = conversation;
  const hasMet = useHasPassed(acceptedMeetup?.meetupAt);

  if (!acceptedMeetup || !hasMet || sellerId !== userId || !isOpenStatus(listing.status)) {
    return null;
  }
  return <SoldQuestion conversation={conversation} meetupMessageId={acceptedMeetup.messageId} />;
}

interface SoldQuestionProps {
  conversation: Conversation;
  meetupMessageId: string;
}

function SoldQuestion({ conversation, meetupMessageId }: SoldQuestionProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { queryClient } = useAccount();
  const { isDismissed, dismissPrompt } = useSoldPromptDismissal(meetupMessageId);
  const { getActions, confirmDialogProps } = useOwnerActions({
    onSold: () =>
      updateConversation(queryClient, conversation.id, (cached) => ({
        ...cached,
        listing: { ...cached.listing, status: 'sold', isReservedForBuyer: false },
      })),
  });

  if (isDismissed) {
    return null;
  }

  const { sell } = getActions({ ...conversation.listing, id: conversation.listingId });

  return (
    <View style={styles.prompt}>
      <Text
        variant="bodySmall"
        weight="bold"
        color="onTint"
        style={isTextLarge ? styles.fullWidthQuestion : styles.question}
      >
        Did the book sell?
      </Text>
      <InlineAction label="Not yet" color="onTint" onPress={dismissPrompt} />
      <Button size="small" label={sell.label} onPress={sell.onPress} />
      <ConfirmDialog {...confirmDialogProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tint,
  },
  fullWidthQuestion: { width: '100%' },
  question: { flexGrow: 1, flexBasis: 100 },
}));
