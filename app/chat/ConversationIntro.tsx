import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Conversation } from '@/lib/api/types';
import { FIRST_QUESTIONS } from '@/lib/chat/firstQuestions';
import type { MessageContent } from '@/lib/chat/queuedMessage';

interface ConversationIntroProps {
  conversation: Conversation;
  onSend(content: MessageContent): void;
}

/** An empty conversation. Only its buyer sees one. */
export function ConversationIntro({ conversation, onSend }: ConversationIntroProps) {
  const name = conversation.otherUser.displayName;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <Text role="heading" variant="subheading" align="center">
          Ask {name} about the book
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          Tap a question to send it.
        </Text>
        <View role="group" aria-label="First questions" style={styles.questions}>
          {FIRST_QUESTIONS.map((body) => (
            <Chip key={body} label={body} onPress={() => onSend({ kind: 'text', body })} />
          ))}
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  questions: { alignSelf: 'stretch' },
});
