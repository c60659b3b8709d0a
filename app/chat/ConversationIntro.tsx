import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Conversation } from '@/lib/api/types';
import type { MessageContent } from '@/lib/chat/queuedMessage';

const FIRST_QUESTIONS = [
  'Which edition is it?',
  'Any highlighting or notes?',
  'Is the access code unused?',
];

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
        <Avatar name={name} size={56} />
        <Text role="heading" variant="heading" align="center">
          Ask {name} about the book
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          Tap a question to send it, or write your own.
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
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.screen },
  questions: { alignSelf: 'stretch' },
});
