import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function BrowseScreen() {
  return (
    <Screen>
      <Text role="heading">Browse</Text>
    </Screen>
  );
}
