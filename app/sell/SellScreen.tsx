import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function SellScreen() {
  return (
    <Screen>
      <Text role="heading">Sell</Text>
    </Screen>
  );
}
