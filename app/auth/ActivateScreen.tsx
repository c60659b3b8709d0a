import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ActivateScreen() {
  return (
    <Screen>
      <Text role="heading">Activate</Text>
    </Screen>
  );
}
