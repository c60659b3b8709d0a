import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ListingScreen() {
  return (
    <Screen>
      <Text role="heading">Listing</Text>
    </Screen>
  );
}
