import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';
import { useChat } from '@/context/ChatContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { getCodeMessage } from '@/lib/api/errorMessages';
import type { ErrorCode } from '@/lib/api/types';

interface FailedMessageActionsProps {
  clientId: string;
  errorCode: ErrorCode;
  /** A closed conversation takes no retry, and its footer gives the reason. */
  isClosed: boolean;
}

export function FailedMessageActions({ clientId, errorCode, isClosed }: FailedMessageActionsProps) {
  const { sendQueue } = useChat();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = getCodeMessage(errorCode);
  useAnnouncement(`Not sent. ${reason}`);

  return (
    <View style={styles.container}>
      {!isClosed && (
        <Text variant="caption" weight="semibold" color="danger" align="right">
          {reason}
        </Text>
      )}
      <View style={styles.actions}>
        <InlineAction
          icon="trash-outline"
          label="Discard"
          color="textSecondary"
          onPress={() => setIsConfirming(true)}
        />
        {!isClosed && (
          <InlineAction
            icon="refresh"
            label="Retry"
            color="onTint"
            onPress={() => sendQueue.retry(clientId).catch(showErrorToast)}
          />
        )}
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Discard this message?"
        message="It wasn’t sent, and you can’t get it back."
        confirmLabel="Discard message"
        onConfirm={() => sendQueue.discard(clientId).catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '82%', alignSelf: 'flex-end', padding: spacing.xs, paddingBottom: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.screen },
});
