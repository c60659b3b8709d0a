import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ConversationScreen() {
  return (
    <Screen>
      <Text role="heading">Conversation</Text>
    </Screen>
  );
}
