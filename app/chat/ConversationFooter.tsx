import { format } from 'date-fns/format';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Composer } from '@/app/chat/Composer';
import { MeetupForm } from '@/app/chat/MeetupForm';
import { ReserveChip } from '@/app/chat/ReserveChip';
import { BottomBar } from '@/components/ui/BottomBar';
import { Chip } from '@/components/ui/Chip';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';
import { useCampusConfig } from '@/hooks/useCampusConfig';
import { getCodeMessage } from '@/lib/api/errorMessages';
import type { Conversation } from '@/lib/api/types';
import type { MessageContent } from '@/lib/chat/queuedMessage';

interface ConversationFooterProps {
  conversation: Conversation;
  restriction: Conversation['sendRestriction'];
  /** Offered as chips that send with one tap. */
  questions: string[];
  onSend(content: MessageContent): void;
}

export function ConversationFooter({
  conversation,
  restriction,
  questions,
  onSend,
}: ConversationFooterProps) {
  const { userId } = useAccount();
  const { isRateLimited } = useStore(useChat().sendQueue);
  // Loaded with the screen, so that the spots are cached when the sheet opens offline.
  const campusSpots = useCampusConfig().data?.meetupSpots ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { closesAt, sellerId, listing } = conversation;

  if (restriction !== undefined) {
    return (
      <BottomBar>
        <Notice icon="lock-closed" message={getCodeMessage(restriction)} />
      </BottomBar>
    );
  }

  function sendMeetup(content: MessageContent) {
    setIsSheetOpen(false);
    onSend(content);
  }

  const closingNote = closesAt && `You can write here until ${format(closesAt, 'EEEE, MMM d')}.`;
  const note = isRateLimited ? 'That’s a lot at once. The rest will send shortly.' : closingNote;

  return (
    <BottomBar style={styles.bar}>
      {note ? (
        <Text variant="caption" color="textMuted" align="center" style={styles.note}>
          {note}
        </Text>
      ) : null}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.actions}
      >
        <Chip icon="calendar-outline" label="Suggest meetup" onPress={() => setIsSheetOpen(true)} />
        {sellerId === userId && listing.status === 'active' && (
          <ReserveChip conversation={conversation} />
        )}
        {questions.map((body) => (
          <Chip key={body} label={body} onPress={() => onSend({ kind: 'text', body })} />
        ))}
      </ScrollView>
      <Composer conversationId={conversation.id} onSend={onSend} />
      {isSheetOpen && (
        <FormSheet
          title="Suggest meetup"
          discardTitle="Discard this suggestion?"
          onClose={() => setIsSheetOpen(false)}
        >
          {({ setHasUnsavedText }) => (
            <MeetupForm
              campusSpots={campusSpots}
              onUnsavedTextChange={setHasUnsavedText}
              onSubmit={sendMeetup}
            />
          )}
        </FormSheet>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: 0, paddingTop: 6, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
