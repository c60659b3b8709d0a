import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { InputFrame } from '@/components/ui/InputFrame';
import { TextInput } from '@/components/ui/TextInput';
import { radii, spacing } from '@/constants/theme';
import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';
import type { MessageContent } from '@/lib/chat/queuedMessage';
import { formatCount } from '@/lib/listingFormat';
import { isValidMessageBody, MAX_MESSAGE_LENGTH } from '@/lib/validation/message';
import { countCodePoints } from '@/lib/validation/text';

const COUNTER_THRESHOLD = 100;

interface ComposerProps {
  conversationId: string;
  onSend(content: MessageContent): void;
}

/** The only subscriber to the typed text, so that a keystroke renders nothing else. */
export function Composer({ conversationId, onSend }: ComposerProps) {
  const { composerDrafts } = useChat();
  const text = useStore(composerDrafts)[conversationId] ?? '';
  const remainingCount = MAX_MESSAGE_LENGTH - countCodePoints(text.trim());
  const countLabel = formatCount(Math.abs(remainingCount), 'character');
  const error = remainingCount < 0 ? `Too long by ${countLabel}. Shorten it to send.` : undefined;

  function sendText() {
    onSend({ kind: 'text', body: text.trim() });
    composerDrafts.setDraft(conversationId, '');
  }

  return (
    <Field
      error={error}
      hint={remainingCount <= COUNTER_THRESHOLD ? `${countLabel} left` : undefined}
      style={styles.field}
    >
      <View style={styles.row}>
        <InputFrame hasError={error !== undefined} style={styles.frame}>
          <TextInput
            multiline
            hitSlop={spacing.xs}
            aria-label="Message"
            placeholder="Message"
            value={text}
            onChangeText={(value) => composerDrafts.setDraft(conversationId, value)}
            style={styles.input}
          />
        </InputFrame>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          size={46}
          isDisabled={!isValidMessageBody(text)}
          onPress={sendText}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: {
    flex: 1,
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  input: {
    minHeight: 36,
    maxHeight: 112,
    paddingVertical: spacing.sm,
    textAlignVertical: 'center',
  },
});
