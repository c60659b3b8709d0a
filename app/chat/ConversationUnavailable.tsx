import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';
import { formatCount } from '@/lib/listingFormat';

export function ConversationUnavailable({ conversationId }: { conversationId: string }) {
  const navigation = useNavigation();
  const unsentCount = useStore(useChat().sendQueue).messages.filter(
    (message) => message.conversationId === conversationId,
  ).length;
  const unsentNote =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'message')} couldn’t be sent.` : '';

  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Conversation unavailable"
      message={`You can’t read or send messages here anymore.${unsentNote}`}
      action={{
        label: 'Back to Messages',
        onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
      }}
    />
  );
}
