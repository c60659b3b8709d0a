import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useChat } from '@/context/ChatContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useUndeliverableMessages } from '@/hooks/useUndeliverableMessages';
import { formatCount } from '@/lib/listingFormat';

export function UndeliverableNotice() {
  const { sendQueue } = useChat();
  const showErrorToast = useErrorToast();
  const messages = useUndeliverableMessages();
  if (messages.length === 0) {
    return null;
  }

  function discardMessages() {
    Promise.all(messages.map(({ clientId }) => sendQueue.discard(clientId))).catch(showErrorToast);
  }

  return (
    <Notice
      tone="warning"
      title={`${formatCount(messages.length, 'message')} not sent`}
      message="The conversation is no longer available."
      action={{ label: 'Discard', onPress: discardMessages }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.md },
});
