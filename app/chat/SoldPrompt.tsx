import { useState } from 'react';
import { View } from 'react-native';

import { useConversationListingUpdate } from '@/app/chat/useConversationListingUpdate';
import { useSoldPromptDismissal } from '@/app/chat/useSoldPromptDismissal';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { playHaptic } from '@/components/ui/haptics';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { Conversation } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';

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
  const { showToast } = useToast();
  const { updateStatus, isPending } = useConversationListingUpdate(conversation);
  const { isDismissed, dismissPrompt } = useSoldPromptDismissal(meetupMessageId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState<string>();

  if (isDismissed) {
    return null;
  }

  async function markSold() {
    setError(undefined);
    try {
      await updateStatus('sold');
      playHaptic('success');
      showToast('Marked as sold');
    } catch (cause) {
      setError(getErrorMessage(cause));
    }
  }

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
      <Button size="small" label="Mark sold" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Mark as sold?"
        message="We’ll take it off Browse and tell everyone who asked about it. You can’t undo this."
        confirmLabel="Yes, it sold"
        isLoading={isPending}
        error={error}
        onConfirm={markSold}
        onCancel={() => setIsConfirming(false)}
      />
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
