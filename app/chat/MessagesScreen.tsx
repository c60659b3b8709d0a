import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function MessagesScreen() {
  return (
    <Screen>
      <Text role="heading">Messages</Text>
    </Screen>
  );
}
